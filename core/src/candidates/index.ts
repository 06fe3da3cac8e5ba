export * from './candidate';
export * from './routes';
