import {View} from 'react-native';
import {tones} from '../../constants/theme';
import type {Tone} from '../../constants/theme';
import {Text} from './Text';

export interface Status {
  label: string;
  tone: Tone;
}

export const archivedStatus: Status = {label: 'Archived', tone: 'muted'};

export function StatusPill({label, tone}: Status) {
  return (
    <View className={`rounded-pill px-2 py-1 ${tones[tone].fill}`}>
      <Text size={12} weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
