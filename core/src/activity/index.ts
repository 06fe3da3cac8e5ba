export * from './activity';
export * from './funnel';
export * from './routes';
