import {sql} from 'kysely';
import {always, duringDays, equals} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {residencies} from '../units/queries';

/**
 * Matches the bookings that store `unitId`, and those of its current residents
 * since they moved in: a booking stores only its resident's first unit.
 */
export async function buildUnitFilter(
  scope: WorkspaceScope,
  unitId?: string,
): Promise<Condition> {
  if (!unitId) {
    return always;
  }
  const links = await residencies
    .select(scope)
    .where('unitId', '=', unitId)
    .execute();
  const residentConditions = links.map(
    ({personId, startsOn}) =>
      sql`(person_id = ${personId} and ${duringDays(scope, 'start', {from: startsOn})})`,
  );
  return sql`(${sql.join([equals('unitId', unitId), ...residentConditions], sql` or `)})`;
}
