import {countRows, valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {duringDays, equals} from '../platform/database/filters';
import {isPendingRequest, isUpcoming} from './bookingQueries';

export const bookingGauges: Gauges = {
  permission: 'bookings:read',
  engaged: (scope, days) => [
    valuesOf('personId')(
      scope,
      'bookings',
      duringDays(scope, 'createdAt', days),
    ),
  ],
  overview: scope => ({
    facilities: countRows(scope, 'facilities', equals('archived', false)),
    bookingRequests: countRows(scope, 'bookings', isPendingRequest(scope)),
    upcomingBookings: countRows(scope, 'bookings', isUpcoming(scope)),
  }),
};
