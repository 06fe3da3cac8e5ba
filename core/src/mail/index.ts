export * from './bounce';
export * from './outgoing';
export * from './placeholders';
export * from './routes';
export * from './template';
