export * from './client';
export * from './companyName';
export * from './routes';
