import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {getAvailability} from './availability';
import {bookings, listBookings} from './bookingQueries';
import {changeBookingStatus} from './changeBookingStatus';
import {createBooking} from './createBooking';
import {createClosure} from './createClosure';
import {closures, facilities, listClosures, listFacilities} from './queries';
import {rescheduleBooking} from './rescheduleBooking';
import {createFacility, updateFacility} from './saveFacility';

export const facilitiesDomain: Domain = {
  constraints: {
    one_facility_per_name: {
      field: 'name',
      message: 'There is already a facility with this name.',
    },
  },
  handlers: [
    handle(routes.listFacilities, (scope, {query}) =>
      listFacilities(scope, query),
    ),

    handle(routes.getFacility, (scope, {id}) => facilities.get(scope, id)),

    handle(routes.createFacility, (tx, {body}) => createFacility(tx, body)),

    handle(routes.updateFacility, (tx, {id, body}) =>
      updateFacility(tx, id, body),
    ),

    handle(routes.getAvailability, (scope, {id, query}) =>
      getAvailability(scope, id, query.day),
    ),

    handle(routes.listClosures, (scope, {id, query}) =>
      listClosures(scope, id, query),
    ),

    handle(routes.createClosure, (tx, {id, body}) =>
      createClosure(tx, id, body),
    ),

    handle(routes.deleteClosure, async (tx, {id}) => {
      await closures.remove(tx, id);
    }),

    handle(routes.listBookings, (scope, {query}) => listBookings(scope, query)),

    handle(routes.getBooking, (scope, {id}) => bookings.get(scope, id)),

    handle(routes.createBooking, (tx, {body}) => createBooking(tx, body)),

    handle(routes.rescheduleBooking, (tx, {id, body}) =>
      rescheduleBooking(tx, id, body),
    ),

    handle(routes.changeBookingStatus, (tx, {id, body}) =>
      changeBookingStatus(tx, id, body),
    ),
  ],
};
