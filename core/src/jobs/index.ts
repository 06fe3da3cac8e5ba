export * from './job';
export * from './progress';
export * from './routes';
export * from './status';
export * from './suggestion';
