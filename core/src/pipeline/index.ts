export * from './application';
export * from './routes';
export * from './counts';
