import {View} from 'react-native';
import {tones} from '../../constants/theme';
import type {Tone} from '../../constants/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({icon, tone = 'purple', large}: Props) {
  const size = large ? 'h-24 w-24' : 'h-11 w-11';
  return (
    <View
      className={`items-center justify-center rounded-full ${size} ${tones[tone].fill}`}>
      <Icon name={icon} tone={tone} size={large ? 48 : 24} />
    </View>
  );
}
