import {sql} from 'kysely';
import {parseSerialNumber} from '@hallkeep/contract';
import {personMatches} from '../people/queries';
import {
  always,
  amongIds,
  matches,
  ownedByCaller,
} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

const MAX_INDEXED_DEBTORS = 50;

function selectMatchingDebtorIds(scope: WorkspaceScope, search: string) {
  const workspaceId = scope.workspace.id;
  return sql`
    with matching_people as (
      select people.id from people
      where people.workspace_id = ${workspaceId} and ${personMatches(search)}
        and ${ownedByCaller(scope, 'people.id')})
    select units.id from units
    where units.workspace_id = ${workspaceId} and ${matches(search, 'units.label')}
    union all
    select matching_people.id from matching_people
    union all
    select residencies.unit_id from residencies
    where residencies.workspace_id = ${workspaceId}
      and residencies.person_id = any(array(table matching_people))`;
}

/** Matches rows of `table` by serial number, unit label, or a person's or resident's name. */
export async function buildDebtorSearch(
  scope: WorkspaceScope,
  table: 'invoices' | 'payments',
  search?: string,
): Promise<Condition> {
  if (!search) {
    return always;
  }
  const debtorId = sql.ref(`${table}.debtorId`);
  const matchingIds = selectMatchingDebtorIds(scope, search);
  const {rows} = await sql<{
    id: string;
  }>`${matchingIds} limit ${sql.lit(MAX_INDEXED_DEBTORS + 1)}`.execute(
    scope.db,
  );
  // A few debtors are fastest through the debtor index. With many, a scan in
  // list order fills the page sooner than sorting all of their rows.
  const matchesDebtor =
    rows.length <= MAX_INDEXED_DEBTORS
      ? amongIds(
          debtorId,
          rows.map(({id}) => id),
        )
      : sql`${debtorId} in (${matchingIds})`;
  return sql`(${matchesDebtor} or ${sql.ref(`${table}.number`)} = ${parseSerialNumber(search)})`;
}
