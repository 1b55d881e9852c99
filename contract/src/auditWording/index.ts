export * from './changedFields';
export * from './describeEntry';
export {entityWordings} from './entityWordings';
export type {ValueFormats} from './formatAuditValue';
