export {AuditEntryScreen as AuditEntry} from './AuditEntryScreen';
export {AuditLogScreen as AuditLog} from './AuditLogScreen';
export {CheckBooksScreen as CheckBooks} from './CheckBooksScreen';
export {VerifyHistoryScreen as VerifyHistory} from './VerifyHistoryScreen';
