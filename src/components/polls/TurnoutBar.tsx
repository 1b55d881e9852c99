import {View} from 'react-native';
import {describeTurnout} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {ProgressBar, Text} from '../common';

export function TurnoutBar({poll}: {poll: Poll}) {
  const {voted, eligible} = poll;
  // Rounded down, so that 100% is shown only when everyone has voted.
  const percent = eligible === 0 ? 0 : Math.floor((voted * 100) / eligible);
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text size={14} weight="semibold" className="flex-1">
          {describeTurnout(poll)}
        </Text>
        <Text size={14} weight="figures" tone="purple">
          {percent}%
        </Text>
      </View>
      <ProgressBar label="Turnout" fraction={percent / 100} />
    </View>
  );
}
