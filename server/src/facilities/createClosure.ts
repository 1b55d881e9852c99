import {isAfter} from 'date-fns/isAfter';
import {countOf} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import {invalidField, refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {isUpcoming, occupiesInterval} from './bookingQueries';
import {parseInterval} from './parseInterval';
import {closures, facilities} from './queries';

export async function createClosure(
  tx: Write,
  facilityId: string,
  {reason, cancelBookings, ...bounds}: BodyOf<typeof routes.createClosure>,
) {
  const interval = parseInterval(bounds);
  if (!isAfter(interval.end, tx.now)) {
    throw invalidField('end', 'That time has already passed.');
  }
  const facility = await facilities.lock(tx, facilityId);

  const cancelled = await tx.db
    .updateTable('bookings')
    .set({status: 'cancelled'})
    .where(eb => eb.and({workspaceId: tx.workspace.id, facilityId}))
    .where(occupiesInterval(interval))
    .where(isUpcoming(tx))
    .returning('personId')
    .execute();
  if (cancelled.length > 0 && !cancelBookings) {
    // The error rolls the update back.
    throw refused(
      `This period has ${countOf(cancelled.length, 'booking')}, which closing would cancel.`,
      'cancelBookings',
    );
  }

  const personIds = [...new Set(cancelled.map(({personId}) => personId))];
  await raiseAlert(tx, {
    kind: 'facility_closed',
    entityId: facilityId,
    title: `Your booking of ${facility.name} is cancelled`,
    body: `It is closed then: ${reason}`,
    to: {personIds},
  });
  tx.announce('bookings', personIds);
  return closures.insert(tx, {facilityId, ...interval, reason});
}
