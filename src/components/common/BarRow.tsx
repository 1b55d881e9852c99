import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../constants/theme';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends PropsWithChildren {
  label: string;
  figure: string;
  figureTone?: Tone;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  onPress?(): void;
}

/** One row of a bar chart. Children go beneath the bar. */
export function BarRow({
  label,
  figure,
  figureTone,
  fraction,
  onPress,
  children,
}: Props) {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      {...(onPress && {onPress})}
      className={`justify-center gap-1 ${onPress ? 'min-h-11' : ''}`}>
      <View className="flex-row gap-3">
        <Text
          size={14}
          weight="semibold"
          tone={onPress ? 'purple' : 'ink'}
          className="flex-1">
          {label}
        </Text>
        <Text size={14} weight="figures" tone={figureTone}>
          {figure}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      {children}
    </Row>
  );
}
