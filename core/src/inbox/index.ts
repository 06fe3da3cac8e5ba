export * from './email';
export * from './newResume';
export * from './routes';
export * from './thread';
