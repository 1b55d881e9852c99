import {inWords} from '@hallkeep/contract';
import type {AuditEntry} from '@hallkeep/contract';

const verbs: Record<string, string> = {
  create: 'added',
  update: 'changed',
  delete: 'removed',
};

// The first of these that a record has says which one it is.
const NAMING_FIELDS = ['name', 'label', 'title', 'code', 'question', 'number'];
const OWNING_FIELDS = ['personId', 'unitId', 'userId'];

const nounOf = (entity: string) =>
  inWords(entity)
    .toLowerCase()
    .replace(/people$/, 'person')
    .replace(/ies$/, 'y')
    .replace(/s$/, '');

const withArticle = (noun: string) =>
  `${/^[aeio]/.test(noun) ? 'an' : 'a'} ${noun}`;

const formatStatus = (status: unknown) => inWords(String(status)).toLowerCase();

/** An audit entry as a sentence: "Ana added unit A-2". */
export function describeEntry(entry: AuditEntry): string {
  const actor =
    entry.actorName ?? (entry.ip ? 'Someone with a link' : 'Hallkeep');
  const values = entry.after ?? entry.before ?? {};
  if (entry.action === 'denied') {
    const [attempt] = String(values.attempted).toLowerCase().split(';');
    return `${actor} was not permitted to ${attempt}`;
  }
  const noun = nounOf(entry.entity);
  const name = NAMING_FIELDS.map(field => values[field]).find(Boolean);
  const owner = OWNING_FIELDS.map(
    field => entry.names[String(values[field])],
  ).find(Boolean);
  const record = name
    ? `${noun} ${name}`
    : withArticle(noun) + (owner ? ` for ${owner}` : '');
  if (entry.action === 'conflict') {
    return `${actor} was too late to mark ${record} ${formatStatus(values.requestedStatus)}`;
  }
  if (entry.action === 'update' && values.status !== entry.before?.status) {
    return `${actor} changed ${record} to ${formatStatus(values.status)}`;
  }
  const verb = verbs[entry.action];
  return verb
    ? `${actor} ${verb} ${record}`
    : `${actor}: ${inWords(entry.action).toLowerCase()}, ${record}`;
}
