import {sql} from 'kysely';
import {countRows, rowsOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {onDays} from '../platform/database/filters';
import {isPendingApproval} from './queries';

const active = sql<boolean>`not archived and status = 'active'`;

export const peopleGauges: Gauges = {
  permission: 'people:read',
  figures: (scope, days) => ({
    activeMembers: countRows(scope, 'people', active),
    newMembers: countRows(scope, 'people', active, onDays('joinedAt', days)),
    departedMembers: countRows(scope, 'people', onDays('leftAt', days)),
  }),
  steps: scope => ({people: rowsOf(scope, 'people')}),
  overview: scope => ({
    activePeople: countRows(scope, 'people', active),
    waitingPeople: countRows(
      scope,
      'people',
      sql`not archived`,
      isPendingApproval(scope),
    ),
  }),
};
