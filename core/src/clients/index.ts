export * from './client';
export * from './routes';
