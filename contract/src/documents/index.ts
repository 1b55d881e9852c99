export * from './publicRoutes';
export * from './records';
export * from './routes';
export * from './rules';
