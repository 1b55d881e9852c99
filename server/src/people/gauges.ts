import {sql} from 'kysely';
import {countRows, rowsOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {onDays} from '../platform/database/filters';
import {isActivePerson, isPendingApproval} from './queries';

export const peopleGauges: Gauges = {
  permission: 'people:read',
  figures: (scope, days) => ({
    activeMembers: countRows(scope, 'people', isActivePerson),
    newMembers: countRows(
      scope,
      'people',
      isActivePerson,
      onDays('joinedAt', days),
    ),
    departedMembers: countRows(scope, 'people', onDays('leftAt', days)),
  }),
  steps: scope => ({people: rowsOf(scope, 'people')}),
  overview: scope => ({
    activePeople: countRows(scope, 'people', isActivePerson),
    waitingPeople: countRows(
      scope,
      'people',
      sql`not archived`,
      isPendingApproval(scope),
    ),
  }),
};
