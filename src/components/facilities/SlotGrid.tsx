import {useState} from 'react';
import {View} from 'react-native';
import type {Facility, Slot} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useIsOffline} from '../../store/hooks';
import type {Reading} from '../../store/queries';
import {Pending} from '../pages';
import {BookingSheet} from './BookingSheet';
import {SlotButton} from './SlotButton';

interface Props {
  facility: Facility;
  availability: Reading<{slots: Slot[]}>;
}

export function SlotGrid({facility, availability}: Props) {
  const {can} = useWorkspace();
  const isOffline = useIsOffline();
  const [selectedSlot, setSelectedSlot] = useState<Slot>();
  const canBook = can('bookings:workOwn') && !isOffline;
  if (!availability.data) {
    return <Pending reading={availability} />;
  }
  return (
    <View className="-m-1 flex-row flex-wrap">
      {availability.data.slots.map(slot => (
        <View key={slot.start} className="w-1/4 p-1">
          <SlotButton
            slot={slot}
            onPress={canBook ? () => setSelectedSlot(slot) : undefined}
          />
        </View>
      ))}
      {selectedSlot && (
        <BookingSheet
          facility={facility}
          slot={selectedSlot}
          onClose={() => setSelectedSlot(undefined)}
        />
      )}
    </View>
  );
}
