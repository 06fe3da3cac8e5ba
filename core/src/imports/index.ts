export * from './import';
export * from './mapping';
export * from './routes';
