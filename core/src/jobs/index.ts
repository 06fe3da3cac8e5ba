export * from './job';
export * from './routes';
export * from './status';
