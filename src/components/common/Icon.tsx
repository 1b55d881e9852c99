import type {ComponentProps} from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {tones} from '../../constants/theme';
import type {Tone} from '../../constants/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({name, size = 24, tone = 'ink'}: Props) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tones[tone].color}
    />
  );
}
