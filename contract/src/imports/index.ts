export * from './columns';
export * from './kinds';
