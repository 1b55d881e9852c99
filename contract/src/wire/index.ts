export * from './dayRangeFilter';
export * from './errors';
export * from './fields';
export * from './lists';
export * from './records';
export * from './requireExactlyOne';
export * from './route';
export * from './validate';
