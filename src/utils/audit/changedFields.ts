import {inWords, isDay, isId, isInstant} from '@hallkeep/contract';
import type {AuditEntry} from '@hallkeep/contract';
import type {OpenWorkspace} from '../../providers/workspaceContext';
import {isSameData} from '../data/isSameData';

const BOOKKEEPING = [
  'id',
  'workspaceId',
  'version',
  'createdAt',
  'debtorId',
  'mailingId',
  'sortKey',
];
const ENUMERATED =
  /^(role|kind|type|method|module|relation|cycle)$|[sS]tatus$|Method$/;

export interface ChangedField {
  label: string;
  before?: string;
  after?: string;
}

const labelOf = (field: string) =>
  inWords(field.replace(/(Minor|Id|Ids)$/, ''));

/** The fields that an entry changed, as people write them. */
export function changedFields(
  entry: AuditEntry,
  workspace: OpenWorkspace,
): ChangedField[] {
  function spokenText(field: string, text: string) {
    if (isId(text)) {
      return entry.names[text] ?? 'A linked record';
    }
    if (isDay(text) || isInstant(text)) {
      return isDay(text) ? workspace.day(text) : workspace.instant(text);
    }
    return ENUMERATED.test(field) ? inWords(text) : text;
  }

  function spoken(field: string, value: unknown): string {
    if (Array.isArray(value)) {
      return value.map(each => spoken(field, each)).join('\n') || 'None';
    }
    switch (typeof value) {
      case 'string':
        return spokenText(field, value);
      case 'boolean':
        return value ? 'Yes' : 'No';
      case 'number':
        return field.endsWith('Minor') ? workspace.money(value) : String(value);
      default:
        return (
          Object.entries(value ?? {})
            .map(([name, part]) => `${labelOf(name)}: ${spoken(name, part)}`)
            .join(', ') || 'None'
        );
    }
  }

  const {before, after} = entry;
  return Object.keys({...before, ...after})
    .filter(field => !BOOKKEEPING.includes(field))
    .filter(
      field => !isSameData(before?.[field] ?? null, after?.[field] ?? null),
    )
    .map(field => ({
      label: labelOf(field),
      before: before ? spoken(field, before[field]) : undefined,
      after: after ? spoken(field, after[field]) : undefined,
    }));
}
