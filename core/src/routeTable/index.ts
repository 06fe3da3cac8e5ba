export * from './requests';
export * from './routes';
