import {View, useWindowDimensions} from 'react-native';
import {discGradients} from '../../constants/theme';
import {useDevice} from '../../providers/deviceContext';
import {Card} from './Card';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';

export interface Kpi {
  icon: IconName;
  tone: keyof typeof discGradients;
  value: string;
  label: string;
  /** A lesser figure, laid out as a low row. */
  compact?: boolean;
}

const VALUE_SIZES = [24, 20, 18, 16] as const;
const CHARACTER_WIDTH_EM = 0.6;
// The page's gutters, the gap between two cards, and their padding.
const ROW_SPACING = 76;

/** The largest size at which `value` fits on one line of a half-width card. */
function useValueSize(value: string) {
  const {width, fontScale} = useWindowDimensions();
  const valueWidthEm = value.length * CHARACTER_WIDTH_EM * fontScale;
  const availableWidth = (width - ROW_SPACING) / 2;
  return VALUE_SIZES.find(size => size * valueWidthEm <= availableWidth) ?? 14;
}

export function KpiCard(props: Kpi & {onPress?(): void}) {
  const {icon, tone, value, label, compact, onPress} = props;
  const {Gradient} = useDevice();
  const valueSize = useValueSize(value);
  const disc = (
    <View
      className={`items-center justify-center overflow-hidden rounded-full ${compact ? 'h-10 w-10' : 'mb-1 h-12 w-12'}`}>
      <Gradient diagonal colors={discGradients[tone]} />
      <Icon name={icon} tone={tone} size={compact ? 22 : 26} />
    </View>
  );

  if (compact) {
    return (
      <Card
        onPress={onPress}
        className="grow flex-row items-center gap-2.5 p-2.5">
        {disc}
        <View className="flex-1">
          <Text size={18} weight="bold">
            {value}
          </Text>
          <Text size={14} weight="semibold" tone="muted">
            {label}
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} className="grow items-center px-2 py-4">
      {disc}
      <View className="min-h-8 justify-center">
        <Text size={valueSize} weight="bold" className="text-center">
          {value}
        </Text>
      </View>
      <Text size={14} weight="semibold" tone="muted" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
