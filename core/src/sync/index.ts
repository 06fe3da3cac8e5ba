export * from './entities';
export * from './routes';
export * from './settleEdit';
