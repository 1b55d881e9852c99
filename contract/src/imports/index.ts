export * from './bankLines';
export * from './columns';
export * from './kinds';
export * from './records';
export * from './routes';
