import {
  changedFields,
  describeEntry,
  formatDay,
  formatInstant,
  formatMoney,
  getEntityLabel,
} from '@hallkeep/contract';
import type {AuditEntry, ValueFormats} from '@hallkeep/contract';
import type {WorkspaceFacts} from '../../platform/scopes';
import {column} from '../columns';
import type {ListColumns} from './ListColumns';

const createFormats = ({currency, timeZone}: WorkspaceFacts): ValueFormats => ({
  money: minor => formatMoney(minor, currency),
  day: formatDay,
  instant: instant => formatInstant(instant, timeZone),
});

function formatChanges(entry: AuditEntry, workspace: WorkspaceFacts) {
  // An exported file is passed on, and a join code admits whoever reads it.
  if (entry.entity === 'join_codes') {
    return null;
  }
  return changedFields(entry, createFormats(workspace))
    .map(
      ({label, before, after}) =>
        `${label}: ${[before, after].filter(Boolean).join(' → ')}`,
    )
    .join(' · ');
}

export const auditColumns: ListColumns<'audit'> = {
  audit: [
    column.instant('Time', 'at'),
    column.text('User', 'actorName'),
    column.enum('Action', 'action'),
    column.text('Kind of record', ({entity}) => getEntityLabel(entity)),
    column.text('What happened', (entry, workspace) =>
      describeEntry(entry, createFormats(workspace)),
    ),
    column.text('Details', formatChanges),
    column.text('Device', 'deviceId'),
    column.text('IP address', 'ip'),
  ],
};
