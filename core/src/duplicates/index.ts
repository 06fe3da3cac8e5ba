export * from './merging';
export * from './routes';
