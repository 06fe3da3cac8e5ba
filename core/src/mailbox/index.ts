export * from './mailbox';
export * from './routes';
