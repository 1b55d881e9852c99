export * from './definitions';
export * from './records';
export * from './routes';
