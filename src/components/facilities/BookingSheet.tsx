import {field, routes} from '@hallkeep/contract';
import type {Facility, Slot} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {RecordField, personSource} from '../fields';
import {FormSheet} from '../pages';
import {
  BookingTimeFields,
  bookingTimeSchema,
  toBookingTime,
  toInterval,
} from './BookingTimeFields';

const schema = bookingTimeSchema.shape({personId: field.id});

interface Props {
  facility: Facility;
  slot: Slot;
  onClose(): void;
}

/** The office books for a resident; a member requests for themselves. */
export function BookingSheet({facility, slot, onClose}: Props) {
  const {can, zone, personId: ownPersonId} = useWorkspace();
  const createBooking = useWrite(routes.createBooking);
  const isOffice = can('bookings:work');
  return (
    <FormSheet
      title="New booking"
      subtitle={facility.name}
      submitLabel={isOffice ? 'Book' : 'Request booking'}
      schema={schema}
      initial={{
        ...toBookingTime(slot, zone),
        personId: isOffice ? null : ownPersonId,
      }}
      onSubmit={({personId, ...time}) =>
        createBooking({
          body: {facilityId: facility.id, personId, ...toInterval(time, zone)},
        })
      }
      done={isOffice ? 'Booking confirmed' : 'Request sent'}
      onClose={onClose}>
      {isOffice && (
        <RecordField name="personId" label="Resident" source={personSource} />
      )}
      <BookingTimeFields />
    </FormSheet>
  );
}
