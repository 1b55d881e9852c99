import {View} from 'react-native';
import {Text} from './Text';

export function NumberedList({items}: {items: string[]}) {
  return items.map((item, index) => (
    <View key={index} className="flex-row gap-2">
      <Text weight="figures" tone="purple" className="min-w-6">
        {index + 1}.
      </Text>
      <Text className="flex-1">{item}</Text>
    </View>
  ));
}
