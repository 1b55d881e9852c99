import {canRescheduleBooking} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {reserveCapacity} from './availability';
import {notifyResident} from './bookingAlerts';
import {bookings} from './bookingQueries';
import {parseInterval} from './parseInterval';
import {facilities} from './queries';

export async function rescheduleBooking(
  tx: Write,
  id: string,
  {version, ...bounds}: BodyOf<typeof routes.rescheduleBooking>,
) {
  // A closure locks the facility before its bookings.
  const {facilityId} = await bookings.get(tx, id);
  await facilities.lock(tx, facilityId);
  const current = await bookings.lock(tx, id, version);
  if (!canRescheduleBooking(current, tx.now)) {
    throw refused('A booking that is cancelled or over cannot be moved.');
  }
  const interval = parseInterval({...current, ...bounds});
  await reserveCapacity(tx, facilityId, interval, id);
  const updated = await bookings.update(tx, id, interval);
  await notifyResident(tx, updated, 'Your booking has a new time');
  return updated;
}
