export * from './agency';
export * from './member';
export * from './routes';
