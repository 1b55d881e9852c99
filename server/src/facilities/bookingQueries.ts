import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import type {Instant, Interval, QueryOf, routes} from '@hallkeep/contract';
import {personName} from '../people/queries';
import {
  always,
  duringDays,
  equals,
  ownedByCaller,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';
import {unitLabel} from '../units/queries';
import {buildBookingSearch} from './buildBookingSearch';
import {buildUnitFilter} from './buildUnitFilter';

// Equals the check constraint on `bookings`.
const MAX_BOOKING_HOURS = 26;

const isCancelled = sql<boolean>`bookings.status = 'cancelled'`;

// The redundant bounds on `start` let an index range scan serve these.
const endsAfter = (instant: Instant) => sql<boolean>`(bookings.end > ${instant}
  and bookings.start > ${subHours(instant, MAX_BOOKING_HOURS)})`;
const endsBy = (instant: Instant) =>
  sql<boolean>`(bookings.end <= ${instant} and bookings.start < ${instant})`;

export const isUpcoming = ({now}: WorkspaceScope) =>
  sql<boolean>`(not ${isCancelled} and ${endsAfter(now)})`;

export const isPendingRequest = ({now}: WorkspaceScope) =>
  sql<boolean>`(bookings.status = 'requested' and ${endsAfter(now)})`;

/** True for a requested or confirmed booking that overlaps the interval. */
export const occupiesInterval = ({start, end}: Interval) =>
  sql<boolean>`(not ${isCancelled} and bookings.start < ${end} and ${endsAfter(start)})`;

const selectBookings = (scope: WorkspaceScope) =>
  scope.db
    .selectFrom('bookings')
    .where('bookings.workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId'));

/** Counts the pending requests that the caller can read. */
export const selectRequestCount = (scope: WorkspaceScope) =>
  selectBookings(scope)
    .select(eb => eb.fn.countAll<number>().as('requestCount'))
    .where(isPendingRequest(scope));

export const bookings = recordsIn('bookings', 'booking', scope =>
  selectBookings(scope)
    .selectAll()
    .select([
      sql<string>`(select f.name from facilities f
        where f.workspace_id = bookings.workspace_id and f.id = bookings.facility_id)`.as(
        'facilityName',
      ),
      personName(scope, 'bookings.personId').as('personName'),
      unitLabel(scope, 'bookings.unitId').as('unitLabel'),
    ]),
);

/** The times of a facility's bookings. Not confined to the caller: all of them use capacity. */
export const selectBookedIntervals = (
  {db, workspace}: WorkspaceScope,
  facilityId: string,
) =>
  db
    .selectFrom('bookings')
    .select(['id', 'start', 'end'])
    .where(eb => eb.and({workspaceId: workspace.id, facilityId}));

export const listBookings = async (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listBookings>,
) =>
  readPage(
    bookings
      .select(scope)
      .where(equals('status', query.status))
      .where(equals(isCancelled, query.cancelled))
      .where(equals('facilityId', query.facilityId))
      .where(equals('personId', query.personId))
      .where(await buildUnitFilter(scope, query.unitId))
      .where(duringDays(scope, 'start', query))
      .where(query.upcoming === true ? endsAfter(scope.now) : always)
      .where(query.upcoming === false ? endsBy(scope.now) : always)
      .where(await buildBookingSearch(scope, query.q)),
    query,
    {start: 'start', id: 'id'},
    query.upcoming || query.from ? 'asc' : 'desc',
  );
