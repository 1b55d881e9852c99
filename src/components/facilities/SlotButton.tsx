import {View} from 'react-native';
import {inWords, timeIn} from '@hallkeep/contract';
import type {Slot} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Text, Touchable} from '../common';

const appearances = {
  available: {tone: 'green', frame: 'border-lavender bg-white'},
  full: {tone: 'purple', frame: 'border-lavender-20 bg-lavender-20'},
  closed: {tone: 'red', frame: 'border-red-fill bg-red-fill'},
  past: {tone: 'muted', frame: 'border-well bg-well'},
} as const;

interface Props {
  slot: Slot;
  /** Without it, the slot is read-only. */
  onPress?(): void;
}

export function SlotButton({slot, onPress}: Props) {
  const {zone} = useWorkspace();
  const {tone, frame} = appearances[slot.status];
  const isAvailable = slot.status === 'available';
  const time = timeIn(slot.start, zone);
  const caption = isAvailable
    ? `${slot.placesLeft} left`
    : inWords(slot.status);
  const className = `items-center rounded-input border py-1.5 ${frame}`;
  const content = (
    <>
      <Text size={14} weight="bold" tone={isAvailable ? 'ink' : tone}>
        {time}
      </Text>
      <Text size={12} weight="semibold" tone={tone}>
        {caption}
      </Text>
    </>
  );
  return isAvailable && onPress ? (
    <Touchable
      aria-label={`${time}, ${caption}`}
      onPress={onPress}
      className={className}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}
