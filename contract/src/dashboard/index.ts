export * from './gauges';
export * from './routes';
