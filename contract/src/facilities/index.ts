export * from './bookingRoutes';
export * from './bookingRules';
export * from './facilityRoutes';
export * from './records';
export * from './slots';
