import {
  W,
  buildStatusChangeBody,
  changesTo,
  field,
  filter,
  listQuery,
  pageOf,
} from '../wire';
import type {RouteTable} from '../wire';
import {bookingRecord, bookingStatuses} from './records';

const intervalFields = {start: field.instant, end: field.instant};

// A booking changes availability, which residents follow under `facilities`.
const writeTopics = ['bookings', 'facilities'] as const;

export const bookingRoutes = {
  listBookings: {
    method: 'GET',
    path: `${W}/bookings`,
    summary:
      'List bookings; earliest first with `upcoming=true` or `from`, otherwise latest first',
    access: 'bookings:readOwn',
    topics: ['bookings'],
    query: listQuery({
      status: filter.oneOf(bookingStatuses),
      upcoming: filter.flag,
      cancelled: filter.flag,
      facilityId: filter.id,
      personId: filter.id,
      unitId: filter.id,
      from: filter.day,
      to: filter.day,
    }),
    reply: pageOf(bookingRecord),
  },
  getBooking: {
    method: 'GET',
    path: `${W}/bookings/:id`,
    summary: 'Read a booking',
    access: 'bookings:readOwn',
    topics: ['bookings'],
    reply: bookingRecord,
  },
  createBooking: {
    method: 'POST',
    path: `${W}/bookings`,
    summary: 'Book a facility; confirmed for staff, requested for a member',
    access: 'bookings:workOwn',
    topics: writeTopics,
    body: field.shape({
      facilityId: field.id,
      personId: field.id,
      ...intervalFields,
    }),
    reply: bookingRecord,
  },
  rescheduleBooking: {
    method: 'PATCH',
    path: `${W}/bookings/:id`,
    summary: 'Move a booking to another time',
    access: 'bookings:work',
    topics: writeTopics,
    body: changesTo(intervalFields),
    reply: bookingRecord,
  },
  changeBookingStatus: {
    method: 'POST',
    path: `${W}/bookings/:id/status`,
    summary: 'Approve or cancel a booking; a member can only cancel',
    access: 'bookings:workOwn',
    topics: writeTopics,
    body: buildStatusChangeBody(bookingStatuses),
    reply: bookingRecord,
  },
} as const satisfies RouteTable;
