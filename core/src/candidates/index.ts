export * from './candidate';
export * from './proposals';
export * from './routes';
