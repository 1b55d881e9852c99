import {auditEntryRecord} from '@hallkeep/contract';
import {example} from '../support/examples';

const change = {before: {paidMinor: 0}, after: {paidMinor: 4000}, names: {}};

export const AuditEntry = {params: {entry: example(auditEntryRecord, change)}};
