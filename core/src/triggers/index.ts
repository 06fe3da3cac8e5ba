export * from './firing';
export * from './obstacle';
export * from './routes';
export * from './trigger';
