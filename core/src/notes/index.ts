export * from './note';
export * from './routes';
