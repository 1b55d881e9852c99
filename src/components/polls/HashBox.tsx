import {View} from 'react-native';
import {Text} from '../common';

/** A SHA-256 digest in full, selectable for copying. */
export function HashBox({label, hash}: {label: string; hash: string}) {
  return (
    <View className="gap-0.5 rounded-input bg-well p-3">
      <Text size={12} weight="semibold" tone="muted">
        {label}
      </Text>
      <Text selectable size={12} weight="figures">
        {hash}
      </Text>
    </View>
  );
}
