export * from './fields';
export * from './fileRef';
export * from './person';
export * from './phones';
export * from './record';
