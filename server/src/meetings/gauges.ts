import {countRows} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {equals} from '../platform/database/filters';
import {isAwaitingMinutes, isUpcoming} from './queries';

const isNotArchived = equals('archived', false);

export const meetingGauges: Gauges = {
  permission: 'polls:read',
  overview: scope => ({
    upcomingMeetings: countRows(
      scope,
      'meetings',
      isNotArchived,
      isUpcoming(scope),
    ),
    meetingsAwaitingMinutes: countRows(
      scope,
      'meetings',
      isNotArchived,
      isAwaitingMinutes(scope),
    ),
  }),
};
