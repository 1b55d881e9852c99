import {countRows, valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {duringDays, equals} from '../platform/database/filters';
import {isUnresolved} from './queries';

export const incidentGauges: Gauges = {
  permission: 'incidents:read',
  figures: scope => ({
    openIncidents: countRows(scope, 'incidents', isUnresolved),
  }),
  engaged: (scope, days) => [
    valuesOf('personId')(
      scope,
      'incidents',
      duringDays(scope, 'createdAt', days),
    ),
  ],
  overview: scope => ({
    openIncidents: countRows(scope, 'incidents', isUnresolved),
    unassignedIncidents: countRows(
      scope,
      'incidents',
      isUnresolved,
      equals('status', 'open'),
    ),
    ownIncidents: countRows(
      scope,
      'incidents',
      isUnresolved,
      equals('assigneeId', scope.caller.userId),
    ),
  }),
};
