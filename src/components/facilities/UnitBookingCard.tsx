import {formatDayInterval} from '@hallkeep/contract';
import type {Booking} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {RowCard} from '../common';
import {getBookingPill} from './getBookingPill';

export function UnitBookingCard({item}: {item: Booking}) {
  const stack = useStack();
  const {zone, today} = useWorkspace();
  const now = useNow();
  return (
    <RowCard
      icon="calendar-check"
      title={item.facilityName}
      details={[formatDayInterval(item, zone, today)]}
      status={getBookingPill(item, now)}
      onPress={() => stack.navigate('Booking', {id: item.id})}
    />
  );
}
