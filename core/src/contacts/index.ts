export * from './contact';
export * from './routes';
