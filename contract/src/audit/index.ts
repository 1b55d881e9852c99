import type {InferType} from 'yup';
import {W, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';

export * from './books';
export * from './seals';

export type AuditValues = Record<string, unknown>;

export const auditEntryRecord = is.shape({
  id: is.text,
  workspaceId: is.id,
  /** Null when the server acted by itself, or an outside signer did. */
  actorId: is.id.nullable(),
  actorName: is.text.nullable(),
  /** `create`, `update`, `delete`, `denied`, or a named event. */
  action: is.text,
  entity: is.text,
  entityId: is.id.nullable(),
  before: is.json<AuditValues>().nullable(),
  after: is.json<AuditValues>().nullable(),
  at: is.instant,
  deviceId: is.text.nullable(),
  ip: is.text.nullable(),
});

const namedAuditEntry = auditEntryRecord.shape({
  /** The names of the users and records whose ids are among the values. */
  names: is.json<Record<string, string>>(),
});
export type AuditEntry = InferType<typeof namedAuditEntry>;

export const auditRoutes = {
  listAudit: {
    method: 'GET',
    path: `${W}/audit`,
    summary: 'List audit entries, newest first',
    access: 'audit:read',
    topics: ['audit'],
    query: listQuery({
      entryId: filter.text.matches(/^-?\d+$/, 'Send the id of an entry.'),
      actorId: filter.id,
      entity: filter.text,
      entityId: filter.id,
      action: filter.text,
      from: filter.dayOrInstant,
      to: filter.dayOrInstant,
    }),
    reply: pageOf(namedAuditEntry),
  },
  listAuditEntities: {
    method: 'GET',
    path: `${W}/audit/entities`,
    summary: 'List the kinds of record that the log holds',
    access: 'audit:read',
    reply: is.shape({entities: is.listOf(is.text)}),
  },
} as const satisfies RouteTable;
