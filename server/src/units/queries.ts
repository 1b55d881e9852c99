import {sql} from 'kysely';
import type {Expression} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {personName} from '../people/queries';
import {
  always,
  equals,
  hasRowIn,
  isMember,
  ownedByCaller,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {
  containsSubstring,
  matchesSearchText,
} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

/**
 * Confines a member to the units they are linked to, and, given the day that a
 * record belongs to, to records from the start of that link.
 */
export function inCallersUnit(
  scope: WorkspaceScope,
  unitColumn: string,
  recordDay: Expression<unknown> = sql`null`,
) {
  if (!isMember(scope)) {
    return always;
  }
  return sql<boolean>`exists (select from residencies own
    where own.workspace_id = ${scope.workspace.id}
      and own.person_id = ${scope.caller?.personId}
      and own.unit_id = ${sql.ref(unitColumn)}
      and own.starts_on <= least(${recordDay}, ${scope.today}::date))`;
}

/** The label of the unit whose id is in a column. */
export const unitLabel = ({workspace}: WorkspaceScope, unitColumn: string) =>
  sql<string>`(select u.label from units u
    where u.workspace_id = ${workspace.id} and u.id = ${sql.ref(unitColumn)})`;

/** A label is a code, so a short search also matches inside it: "12" finds "A12". */
export const matchesUnit = (search?: string) =>
  matchesSearchText(search, 'units.searchText', containsSubstring);

const itsResidencies = sql`residencies r
  where r.workspace_id = units.workspace_id and r.unit_id = units.id`;

const residentNames = (scope: WorkspaceScope) =>
  isMember(scope)
    ? sql<string | null>`null`
    : sql<string | null>`(
        select string_agg(${personName(scope, 'r.personId')}, ', ' order by r.id)
        from ${itsResidencies})`;

export const units = recordsIn('units', 'unit', scope =>
  scope.db
    .selectFrom('units')
    .selectAll()
    .select(residentNames(scope).as('residentNames'))
    .where('workspaceId', '=', scope.workspace.id)
    .where(inCallersUnit(scope, 'units.id')),
);

const isVacant = sql`not ${hasRowIn(itsResidencies)}`;

export const listUnits = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listUnits>,
) =>
  readPage(
    units
      .select(scope)
      .where(equals('archived', query.archived ?? false))
      .where(equals(isVacant, query.vacant))
      .where(matchesUnit(query.q)),
    query,
    {label: 'label', id: 'id'},
  );

export const residencies = recordsIn('residencies', 'resident', scope =>
  scope.db
    .selectFrom('residencies')
    .selectAll()
    .select([
      unitLabel(scope, 'residencies.unitId').as('unitLabel'),
      personName(scope, 'residencies.personId').as('personName'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId')),
);
