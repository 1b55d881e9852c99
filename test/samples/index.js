// One valid request for each route in a workspace, by the route's name. A
// sample is `async (office, caller) => ({...path params, query, body, file})`.
// It makes what the request needs, as `office.owner`, so that the request
// succeeds for any caller whom the route admits. Every caller has a `personId`,
// and in a property a `unitId`.
export * from './audit';
export * from './billing';
export * from './catalogue';
export * from './documents';
export * from './facilities';
export * from './images';
export * from './imports';
export * from './incidents';
export * from './joining';
export * from './loyalty';
export * from './meetings';
export * from './messages';
export * from './orders';
export * from './outbox';
export * from './people';
export * from './polls';
export * from './posts';
export * from './reports';
export * from './units';
export * from './visitors';
export * from './workspaces';
