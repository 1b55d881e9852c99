import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {buildDayInterval, countOf, getPeakOccupancy} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {invalidField, refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {isUpcoming, selectBookedIntervals} from './bookingQueries';
import {facilities} from './queries';

type NewFacility = BodyOf<typeof routes.createFacility>;

function validateSchedule(
  {today}: Write,
  {openFrom, openTo, slotMinutes}: NewFacility,
) {
  const {start, end} = buildDayInterval(today, openFrom, openTo, 'UTC');
  const openMinutes = differenceInMinutes(end, start);
  if (openMinutes <= 0) {
    throw invalidField('openTo', 'It must close after it opens.');
  }
  if (slotMinutes > openMinutes) {
    throw invalidField('slotMinutes', 'A slot must fit the opening hours.');
  }
}

export function createFacility(tx: Write, facility: NewFacility) {
  validateSchedule(tx, facility);
  return facilities.insert(tx, facility);
}

export async function updateFacility(
  tx: Write,
  id: string,
  {version, ...changes}: BodyOf<typeof routes.updateFacility>,
) {
  const facility = {...(await facilities.lock(tx, id, version)), ...changes};
  validateSchedule(tx, facility);

  const upcoming = await selectBookedIntervals(tx, id)
    .where(isUpcoming(tx))
    .execute();
  if (changes.archived && upcoming.length > 0) {
    throw refused(
      `Cancel its ${countOf(upcoming.length, 'upcoming booking')} before archiving it.`,
    );
  }
  const peak = getPeakOccupancy(upcoming);
  if (peak > facility.capacity) {
    throw refused(
      `${peak} upcoming bookings overlap. Cancel some before lowering the capacity.`,
      'capacity',
    );
  }
  return facilities.update(tx, id, changes);
}
