import {routes} from '@hallkeep/contract';
import type {Booking} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useEdit} from '../../store/queries';
import {FormSheet} from '../pages';
import {
  BookingTimeFields,
  bookingTimeSchema,
  toBookingTime,
  toInterval,
} from './BookingTimeFields';

interface Props {
  booking: Booking;
  onClose(): void;
}

export function RescheduleSheet({booking, onClose}: Props) {
  const {zone} = useWorkspace();
  const reschedule = useEdit(routes.rescheduleBooking, booking);
  return (
    <FormSheet
      title="Change time"
      subtitle={`${booking.facilityName} · ${booking.personName}`}
      submitLabel="Save"
      schema={bookingTimeSchema}
      initial={toBookingTime(booking, zone)}
      onSubmit={time => reschedule(toInterval(time, zone))}
      done="Booking moved"
      onClose={onClose}>
      <BookingTimeFields />
    </FormSheet>
  );
}
