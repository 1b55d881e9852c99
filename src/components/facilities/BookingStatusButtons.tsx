import {canApproveBooking, canCancelBooking, routes} from '@hallkeep/contract';
import type {Booking, BookingStatus} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow} from '../common';

export function BookingStatusButtons({
  booking,
  now,
}: {
  booking: Booking;
  now: Date;
}) {
  const {can, role} = useWorkspace();
  const write = useWrite(routes.changeBookingStatus, {keyByContent: true});
  const changeStatus = (status: BookingStatus) =>
    write({id: booking.id, body: {status, version: booking.version}});
  if (!can('bookings:workOwn') || !canCancelBooking(booking, role, now)) {
    return null;
  }
  const canApprove = can('bookings:work') && canApproveBooking(booking, now);
  return (
    <ButtonRow>
      <ActionButton
        pill
        look="danger"
        label={canApprove ? 'Decline' : 'Cancel booking'}
        confirm={{
          title: canApprove ? 'Decline this request?' : 'Cancel this booking?',
          message: 'The time becomes free for others. This cannot be undone.',
        }}
        done="Booking cancelled"
        onPress={() => changeStatus('cancelled')}
      />
      {canApprove && (
        <ActionButton
          pill
          label="Approve"
          done="Booking confirmed"
          onPress={() => changeStatus('confirmed')}
        />
      )}
    </ButtonRow>
  );
}
