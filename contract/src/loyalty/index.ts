export * from './badges';
export * from './points';
export * from './tierRules';
export * from './tiers';
export * from './vouchers';
