export * from './errors';
export * from './lists';
export * from './route';
export * from './validate';
