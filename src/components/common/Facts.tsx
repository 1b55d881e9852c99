import {View} from 'react-native';
import {Text} from './Text';

interface Props {
  /** Values by their labels. Empty ones are left out. */
  of: Record<string, string | false | null | undefined>;
}

export function Facts({of}: Props) {
  return Object.entries(of).map(
    ([label, value]) =>
      !!value && (
        <View key={label} className="flex-row justify-between gap-4">
          <Text size={14} tone="muted" className="max-w-[50%]">
            {label}
          </Text>
          <Text
            selectable
            size={14}
            weight="semibold"
            className="min-w-0 flex-1 text-right">
            {value}
          </Text>
        </View>
      ),
  );
}
