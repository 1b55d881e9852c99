import {sql} from 'kysely';
import {rowsOf, valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {duringDays} from '../platform/database/filters';
import {isOnWall} from '../posts/queries';

export const activityGauges: Gauges = {
  permission: 'activities:read',
  engaged: (scope, days) => [
    valuesOf('personId')(
      scope,
      'registrations',
      duringDays(scope, 'registeredAt', days),
    ),
  ],
  steps: scope => ({
    wall: rowsOf(
      scope,
      'posts',
      isOnWall,
      sql`kind in ('wall', 'announcement')`,
    ),
    activities: rowsOf(scope, 'posts', sql`kind = 'event'`),
  }),
};
