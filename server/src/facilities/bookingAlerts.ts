import {formatDayInterval, rolesThatCan} from '@hallkeep/contract';
import type {Booking} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import type {Write} from '../platform/scopes';

const formatAlertBody = ({workspace}: Write, booking: Booking) =>
  `${booking.facilityName} · ${formatDayInterval(booking, workspace.timeZone)}`;

export const raiseRequestAlert = (tx: Write, booking: Booking) =>
  raiseAlert(tx, {
    kind: 'booking_requested',
    entityId: booking.id,
    title: `${booking.personName} requested a booking`,
    body: formatAlertBody(tx, booking),
    to: {roles: rolesThatCan(tx.workspace.module, 'bookings:work')},
  });

/** Sends the resident a live event, and an alert unless they made the change. */
export async function notifyResident(
  tx: Write,
  booking: Booking,
  title = `Your booking is ${booking.status}`,
) {
  tx.announce('bookings', [booking.personId]);
  await raiseAlert(tx, {
    kind: 'booking_updated',
    entityId: booking.id,
    title,
    body: formatAlertBody(tx, booking),
    to: {personIds: [booking.personId]},
  });
}
