import {View} from 'react-native';
import {Text} from './Text';

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({name, large}: {name: string; large?: boolean}) {
  const size = large ? 'h-24 w-24' : 'h-11 w-11';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-lavender ${size}`}>
      <Text size={large ? 30 : 16} weight="bold" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
