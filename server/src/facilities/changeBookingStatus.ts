import {canApproveBooking, canCancelBooking} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {notPermitted, refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import {assertExpectedStatus} from '../platform/database/records';
import type {CallerWrite} from '../platform/scopes';
import {notifyResident} from './bookingAlerts';
import {bookings} from './bookingQueries';

export async function changeBookingStatus(
  tx: CallerWrite,
  id: string,
  {status, version, from}: BodyOf<typeof routes.changeBookingStatus>,
) {
  if (isMember(tx) && status !== 'cancelled') {
    throw notPermitted();
  }
  const current = await bookings.lock(tx, id, version);
  assertExpectedStatus(current, from);
  if (status === current.status || status === 'requested') {
    throw refused(`This booking is already ${current.status}.`);
  }
  if (status === 'confirmed' && !canApproveBooking(current, tx.now)) {
    throw refused('A booking that is cancelled or over cannot be approved.');
  }
  if (
    status === 'cancelled' &&
    !canCancelBooking(current, tx.caller.role, tx.now)
  ) {
    throw refused('This booking has started. Ask the office to cancel it.');
  }
  const updated = await bookings.update(tx, id, {status});
  await notifyResident(tx, updated);
  return updated;
}
