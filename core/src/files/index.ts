export * from './fileRef';
export * from './routes';
