export * from './interview';
export * from './routes';
