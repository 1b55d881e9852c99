export * from './outcomes';
export * from './records';
export * from './routes';
