import {View} from 'react-native';
import {countOf, formatNumber} from '@hallkeep/contract';
import type {Post} from '@hallkeep/contract';
import {ProgressBar, Text} from '../common';

export function CapacityMeter({activity}: {activity: Post}) {
  const {registeredCount, capacity} = activity;
  const count = formatNumber(registeredCount);
  return (
    <View className="gap-1">
      <Text size={14} weight="semibold">
        {capacity === null
          ? `${count} signed up`
          : `${count} of ${countOf(capacity, 'place')} taken`}
      </Text>
      {capacity !== null && (
        <ProgressBar
          label="Places taken"
          fraction={registeredCount / capacity}
        />
      )}
    </View>
  );
}
