export * from './errors';
export * from './lists';
export * from './requests';
export * from './route';
export * from './routes';
export * from './validate';
