export * from './fields';
export * from './person';
export * from './phones';
export * from './record';
