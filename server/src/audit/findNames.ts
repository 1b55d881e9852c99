import {sql} from 'kysely';
import {formatInvoiceNumber, formatReceiptNumber} from '@hallkeep/contract';
import {amongIds} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {holderName} from '../workspaces/queries';

/** An id in the values of an audit entry, with the field that holds it. */
export interface Reference {
  field: string;
  id: string;
}

interface NameSource {
  /** The fields that refer to this source. */
  fields: RegExp;
  table: string;
  name: string;
  format?(name: string): string;
}

const nameSources: NameSource[] = [
  {fields: /^(person|debtor)Id$/, table: 'people', name: 'name'},
  {fields: /^(unitId|debtorId|mailUnitIds)$/, table: 'units', name: 'label'},
  {
    fields: /invoiceId$/i,
    table: 'invoices',
    name: 'number',
    format: number => formatInvoiceNumber(Number(number)),
  },
  {
    fields: /paymentIds?$/i,
    table: 'payments',
    name: 'number',
    format: number => formatReceiptNumber(Number(number)),
  },
  {fields: /^billingRunId$/, table: 'billing_runs', name: 'fee_type'},
  {fields: /^feeScheduleId$/, table: 'fee_schedules', name: 'name'},
  {fields: /^incidentId$/, table: 'incidents', name: 'title'},
  {fields: /^facilityId$/, table: 'facilities', name: 'name'},
  {fields: /^orderId$/, table: 'orders', name: "'#' || number"},
  {fields: /^voucherId$/, table: 'vouchers', name: 'code'},
  {fields: /^badgeId$/, table: 'badges', name: 'name'},
  {fields: /^postId$/, table: 'posts', name: 'title'},
  {fields: /^pollId$/, table: 'polls', name: 'question'},
  {fields: /^meetingId$/, table: 'meetings', name: 'title'},
  {fields: /^documentId$/, table: 'documents', name: 'title'},
  {fields: /(file|image|icon)Id$/i, table: 'files', name: 'name'},
];

const USER_FIELDS = /^(user|byUser|author|reporter|assignee)Id$|By$/;

interface NameRow {
  id: string;
  name: string;
  /** An index into `nameSources`, or -1 for a user. */
  sourceIndex: number;
}

async function listCurrentNames(
  {db, workspace}: WorkspaceScope,
  references: Reference[],
) {
  const getIds = (fields: RegExp) =>
    references.filter(({field}) => fields.test(field)).map(({id}) => id);
  const selects = nameSources.map(
    ({fields, table, name}, index) => sql`
      select id, (${sql.raw(name)})::text, ${sql.lit(index)} from ${sql.table(table)}
      where workspace_id = ${workspace.id} and id = any(${getIds(fields)})`,
  );
  const {rows} = await sql<NameRow>`
    select user_id as id, coalesce(${holderName}, email) as name, -1 as source_index
    from memberships join users on users.id = user_id
    where workspace_id = ${workspace.id} and user_id = any(${getIds(USER_FIELDS)})
    union all ${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map(({id, name, sourceIndex}): [string, string] => [
    id,
    nameSources[sourceIndex]?.format?.(name) ?? name,
  ]);
}

/** A deleted record's name survives only in the entry that logged its deletion. */
const listDeletedNames = ({db, workspace}: WorkspaceScope, ids: string[]) =>
  db
    .selectFrom('auditEntries')
    .select([
      sql<string>`entity_id`.as('id'),
      sql<string | null>`coalesce(before ->> 'title', before ->> 'name')`.as(
        'name',
      ),
    ])
    .where(eb => eb.and({workspaceId: workspace.id, action: 'delete'}))
    .where(amongIds('entityId', ids))
    .execute();

/** Maps each referenced id to its record's name, where it has one. */
export async function findNames(
  scope: WorkspaceScope,
  references: Reference[],
) {
  const names = new Map(await listCurrentNames(scope, references));
  const missingIds = references.map(({id}) => id).filter(id => !names.has(id));
  if (missingIds.length > 0) {
    for (const {id, name} of await listDeletedNames(scope, missingIds)) {
      if (name) {
        names.set(id, name);
      }
    }
  }
  return names;
}
