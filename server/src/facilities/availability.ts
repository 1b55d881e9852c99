import {addHours} from 'date-fns/addHours';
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

const MAX_OVERNIGHT_HOURS = 24;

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

function assertWithinOpeningHours(
  scope: WorkspaceScope,
  facility: Facility,
  {start, end}: Interval,
) {
  const {name, openFrom, openTo} = facility;
  const day = dayIn(start, scope.workspace.timeZone);
  const opening = getOpeningInterval(scope, facility, day);
  if (!isBefore(start, opening.start) && !isAfter(end, opening.end)) {
    return;
  }
  const isAlwaysOpen = openFrom === '00:00' && openTo === '00:00';
  if (!isAlwaysOpen) {
    throw refused(`${name} is open from ${openFrom} to ${openTo}.`);
  }
  if (isAfter(end, addHours(start, MAX_OVERNIGHT_HOURS))) {
    throw refused(`A booking can last ${MAX_OVERNIGHT_HOURS} hours at most.`);
  }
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
  const {name} = facility;
  if (facility.archived) {
    throw refused(`${name} is archived and takes no bookings.`);
  }
  assertWithinOpeningHours(tx, facility, interval);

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
