export {AuditEntryScreen as AuditEntry} from './AuditEntryScreen';
export {AuditLogScreen as AuditLog} from './AuditLogScreen';
