export * from './amounts';
export * from './currencies';
export * from './paymentMethods';
export * from './readDecimal';
