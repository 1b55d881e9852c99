import {sql} from 'kysely';
import {personMatches} from '../people/queries';
import {always, amongIds, matches} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {Tables} from '../platform/database/tables';
import type {WorkspaceScope} from '../platform/scopes';

/**
 * Matches bookings by resident, unit or facility. The ids are fetched first:
 * with subqueries, the planner scans every booking for a rare search term.
 */
export async function buildBookingSearch(
  {db, workspace}: WorkspaceScope,
  search?: string,
): Promise<Condition> {
  if (!search) {
    return always;
  }
  const selectIds = (table: keyof Tables, condition: Condition) =>
    sql<string[]>`array(select id from ${sql.table(table)}
      where workspace_id = ${workspace.id} and ${condition})`;
  const idsByColumn = await db
    .selectNoFrom([
      selectIds('people', personMatches(search)).as('personId'),
      selectIds('units', matches(search, 'label')).as('unitId'),
      selectIds('facilities', matches(search, 'name')).as('facilityId'),
    ])
    .executeTakeFirstOrThrow();
  const conditions = Object.entries(idsByColumn)
    .filter(([, ids]) => ids.length > 0)
    .map(([column, ids]) => amongIds(column, ids));
  return sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}
