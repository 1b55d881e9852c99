import {isAfter} from 'date-fns/isAfter';
import {isBefore} from 'date-fns/isBefore';
import {
  buildDayInterval,
  buildSlotIntervals,
  dayIn,
  evaluateSlot,
} from '@hallkeep/contract';
import type {Facility, Interval} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {occupiesInterval, selectBookedIntervals} from './bookingQueries';
import {closures, facilities} from './queries';

const getOpeningInterval = (
  {workspace}: WorkspaceScope,
  {openFrom, openTo}: Facility,
  day: string,
) => buildDayInterval(day, openFrom, openTo, workspace.timeZone);

async function readOccupancy(
  scope: WorkspaceScope,
  {id, capacity}: Facility,
  interval: Interval,
) {
  return {
    capacity,
    bookings: await selectBookedIntervals(scope, id)
      .where(occupiesInterval(interval))
      .execute(),
    closures: await closures
      .select(scope)
      .where('facilityId', '=', id)
      .where('start', '<', interval.end)
      .where('end', '>', interval.start)
      .execute(),
  };
}

export async function getAvailability(
  scope: WorkspaceScope,
  facilityId: string,
  day = scope.today,
) {
  const facility = await facilities.get(scope, facilityId);
  if (facility.archived) {
    return {day, slots: []};
  }
  const opening = getOpeningInterval(scope, facility, day);
  const occupancy = await readOccupancy(scope, facility, opening);
  const slots = buildSlotIntervals(facility, day, scope.workspace.timeZone).map(
    interval => evaluateSlot(interval, occupancy, scope.now),
  );
  return {day, slots};
}

/**
 * Throws unless `interval` can be booked. It locks the facility until commit,
 * so concurrent bookings are checked one at a time.
 */
export async function reserveCapacity(
  tx: Write,
  facilityId: string,
  interval: Interval,
  excludedBookingId?: string,
) {
  const facility = await facilities.lock(tx, facilityId);
  const {name, openFrom, openTo} = facility;
  if (facility.archived) {
    throw refused(`${name} is archived and takes no bookings.`);
  }
  const day = dayIn(interval.start, tx.workspace.timeZone);
  const opening = getOpeningInterval(tx, facility, day);
  if (
    isBefore(interval.start, opening.start) ||
    isAfter(interval.end, opening.end)
  ) {
    throw refused(`${name} is open from ${openFrom} to ${openTo}.`);
  }

  const occupancy = await readOccupancy(tx, facility, interval);
  const bookings = occupancy.bookings.filter(
    ({id}) => id !== excludedBookingId,
  );
  switch (evaluateSlot(interval, {...occupancy, bookings}, tx.now).status) {
    case 'past':
      throw refused('That time has already passed.');
    case 'closed':
      throw refused(`${name} is closed then: ${occupancy.closures[0]?.reason}`);
    case 'full':
      throw refused(`${name} is fully booked at that time.`);
  }
}
