export * from './contactDetails';
export * from './routes';
export * from './submission';
export * from './summary';
