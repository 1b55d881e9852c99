import {View} from 'react-native';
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
}

// Rupiah totals run to 16 characters, and a card can be 140 points wide.
const sizeFor = ({length}: string) => (length > 12 ? 14 : length > 8 ? 18 : 24);

export function KpiCard({
  icon,
  tone,
  value,
  label,
  onPress,
}: Kpi & {onPress?(): void}) {
  const {Gradient} = useDevice();
  return (
    <Card onPress={onPress} className="grow items-center px-2 py-4">
      <View className="mb-1 h-12 w-12 items-center justify-center overflow-hidden rounded-full">
        <Gradient diagonal colors={discGradients[tone]} />
        <Icon name={icon} tone={tone} size={26} />
      </View>
      <View className="min-h-8 justify-center">
        <Text size={sizeFor(value)} weight="bold" className="text-center">
          {value}
        </Text>
      </View>
      <Text size={14} weight="semibold" tone="muted" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
