import type {BodyOf, routes} from '@hallkeep/contract';
import {assertPersonActive} from '../people/assertPersonStatus';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import type {CallerWrite} from '../platform/scopes';
import {reserveCapacity} from './availability';
import {notifyResident, raiseRequestAlert} from './bookingAlerts';
import {bookings, selectRequestCount} from './bookingQueries';
import {parseInterval} from './parseInterval';

// Requests use capacity, so one member could otherwise block the whole calendar.
const MAX_PENDING_REQUESTS = 20;

async function enforceRequestLimit(tx: CallerWrite) {
  const {requestCount} = await selectRequestCount(tx).executeTakeFirstOrThrow();
  if (requestCount >= MAX_PENDING_REQUESTS) {
    throw refused(
      `You already have ${requestCount} requests waiting for approval.`,
    );
  }
}

export async function createBooking(
  tx: CallerWrite,
  {facilityId, personId, ...bounds}: BodyOf<typeof routes.createBooking>,
) {
  const interval = parseInterval(bounds);
  const person = await people.lock(tx, personId);
  assertPersonActive(tx, person);
  const isRequest = isMember(tx);
  if (isRequest) {
    await enforceRequestLimit(tx);
  }
  await reserveCapacity(tx, facilityId, interval);

  const booking = await bookings.insert(tx, {
    facilityId,
    personId,
    unitId: person.unitId,
    ...interval,
    status: isRequest ? 'requested' : 'confirmed',
  });
  if (isRequest) {
    await raiseRequestAlert(tx, booking);
  }
  await notifyResident(tx, booking);
  return booking;
}
