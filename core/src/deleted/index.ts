export * from './deletion';
export * from './routes';
