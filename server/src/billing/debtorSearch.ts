import {sql} from 'kysely';
import {parseSerialNumber} from '@hallkeep/contract';
import {personMatches} from '../people/queries';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {always, ownedByCaller} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {matchesUnit} from '../units/queries';

export function selectMatchingDebtorIds(scope: WorkspaceScope, search: string) {
  const workspaceId = scope.workspace.id;
  const isMatchingPerson = sql`people.workspace_id = ${workspaceId}
    and ${personMatches(search)} and ${ownedByCaller(scope, 'people.id')}`;
  return sql`
    select units.id from units
    where units.workspace_id = ${workspaceId} and ${matchesUnit(search)}
    union all
    select people.id from people where ${isMatchingPerson}
    union all
    select residencies.unit_id from people
    join residencies on residencies.workspace_id = ${workspaceId} and residencies.person_id = people.id
    where ${isMatchingPerson}`;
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
  const matchesDebtor = await buildIdFilter(scope, {
    [`${table}.debtorId`]: selectMatchingDebtorIds(scope, search),
  });
  return sql`(${matchesDebtor} or ${sql.ref(`${table}.number`)} = ${parseSerialNumber(search)})`;
}
