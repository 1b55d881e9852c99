import type {AuditEntry} from '../audit';
import {inWords} from '../text';
import {defaultActions, defaultToggles, entityWordings} from './entityWordings';
import {
  formatAuditValue,
  getEntryValues,
  isEnumField,
} from './formatAuditValue';
import type {ValueFormats} from './formatAuditValue';

// The sort order and parameters that follow the action in a route's summary.
const API_DETAILS =
  /(;|, (\w+ )+first|, (as|with) | by (name|label)| whose ).*/;

export const getEntityLabel = (entity: string) =>
  entityWordings[entity]?.label ?? inWords(entity);

function getActorName(entry: AuditEntry) {
  if (entry.actorName || !entry.ip) {
    return entry.actorName ?? 'Hallkeep';
  }
  // Only a signing link writes from an IP address without an account.
  const {signerEmail, email} = getEntryValues(entry);
  return String(signerEmail ?? email ?? 'A signer');
}

function findToggleTemplate({entity, before, after}: AuditEntry) {
  if (!after) {
    return undefined;
  }
  const toggles = {...entityWordings[entity]?.toggles, ...defaultToggles};
  // Null, false and absent all mean "not set".
  const toggle = Object.entries(toggles).find(
    ([field]) => (after[field] || null) !== (before?.[field] || null),
  );
  if (!toggle) {
    return undefined;
  }
  const [field, [whenSet, whenCleared]] = toggle;
  return after[field] ? whenSet : whenCleared;
}

function getDefaultTemplate({action, before, after}: AuditEntry) {
  if (action === 'update') {
    return before?.status === after?.status
      ? 'changed {record}'
      : 'changed {record} to {status}';
  }
  return defaultActions[action] ?? `${inWords(action).toLowerCase()} {record}`;
}

function describeAction(entry: AuditEntry, workspace: ValueFormats) {
  const values = getEntryValues(entry);
  if (entry.action === 'denied') {
    const attempt = String(values.attempted).replace(API_DETAILS, '');
    return `was not permitted to ${attempt.charAt(0).toLowerCase()}${attempt.slice(1)}`;
  }
  const wording = entityWordings[entry.entity];
  const template =
    findToggleTemplate(entry) ??
    wording?.actions?.[entry.action] ??
    getDefaultTemplate(entry);
  return template
    .replace('{record}', wording?.record ?? inWords(entry.entity).toLowerCase())
    .replace(/\{(\w+)\}/g, (_, field: string) => {
      const text = formatAuditValue(field, values[field], {entry, workspace});
      return isEnumField(field) ? text.toLowerCase() : text;
    });
}

/** An audit entry as a sentence: "Ana added unit A-2". */
export const describeEntry = (entry: AuditEntry, workspace: ValueFormats) =>
  `${getActorName(entry)} ${describeAction(entry, workspace)}`;
