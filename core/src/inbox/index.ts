export * from './email';
export * from './newResume';
export * from './noReply';
export * from './routes';
export * from './thread';
