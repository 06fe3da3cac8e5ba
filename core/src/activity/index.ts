export * from './activity';
export * from './routes';
