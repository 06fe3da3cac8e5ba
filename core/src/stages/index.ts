export * from './routes';
export * from './stage';
