export * from './advert';
export * from './applicant';
export * from './boards';
export * from './feedSettings';
export * from './publicRoutes';
export * from './routes';
export * from './webhook';
