import {View, useWindowDimensions} from 'react-native';
import {tileGradients} from '../../constants/theme';
import {useDevice} from '../../providers/deviceContext';
import {Card} from './Card';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  caption?: string;
  icon: IconName;
  colour: keyof typeof tileGradients;
  onPress(): void;
}

export function TileCard({label, caption, icon, colour, onPress}: Props) {
  const {Gradient} = useDevice();
  const isNarrow = useWindowDimensions().width < 380;
  return (
    <Card
      onPress={onPress}
      className={`min-h-20 grow flex-row items-center ${isNarrow ? 'gap-2 p-2' : 'gap-2.5 p-2.5'}`}>
      <View
        className={`items-center justify-center overflow-hidden rounded-card ${isNarrow ? 'h-9 w-9' : 'h-[52px] w-[52px]'}`}>
        <Gradient diagonal colors={tileGradients[colour]} />
        <Icon name={icon} tone="white" />
      </View>
      <View className="flex-1">
        <Text size={14} weight="bold">
          {label}
        </Text>
        <Text size={12} tone="muted" numberOfLines={2} className="min-h-4">
          {caption}
        </Text>
      </View>
    </Card>
  );
}
