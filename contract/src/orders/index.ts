export * from './pricing';
export * from './records';
export * from './routes';
export * from './status';
