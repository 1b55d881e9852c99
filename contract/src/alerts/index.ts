export * from './kinds';
export * from './push';
export * from './routes';
