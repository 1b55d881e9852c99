export * from './days';
export * from './formats';
export * from './zones';
