export * from './parsedResume';
