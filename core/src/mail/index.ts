export * from './placeholders';
export * from './routes';
export * from './template';
