import {canApproveBooking, formatDayInterval} from '@hallkeep/contract';
import type {Booking} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {RowCard} from '../common';
import {BookingStatusButtons} from './BookingStatusButtons';
import {getBookingPill} from './getBookingPill';

export function BookingCard({item}: {item: Booking}) {
  const stack = useStack();
  const {can, zone, today} = useWorkspace();
  const now = useNow();
  return (
    <RowCard
      title={formatDayInterval(item, zone, today)}
      details={[item.facilityName, item.personName, item.unitLabel]}
      status={getBookingPill(item, now)}
      onPress={() => stack.navigate('Booking', {id: item.id})}>
      {can('bookings:work') && canApproveBooking(item, now) && (
        <BookingStatusButtons booking={item} now={now} />
      )}
    </RowCard>
  );
}
