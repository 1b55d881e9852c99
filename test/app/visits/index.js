// How to open each screen that needs more than a property and an `id`:
// `{module, params}`, by the screen's route name.
export * from './account';
export * from './audit';
export * from './billing';
export * from './business';
export * from './documents';
export * from './members';
export * from './polls';
export * from './reports';
