import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Touchable} from './Touchable';

interface Props extends PropsWithChildren {
  onPress?(): void;
  className?: string;
}

export function Card({onPress, className = 'gap-3 p-4', children}: Props) {
  const look = `rounded-card bg-white shadow-card ${className}`;
  return onPress ? (
    <Touchable onPress={() => onPress()} className={look}>
      {children}
    </Touchable>
  ) : (
    <View className={look}>{children}</View>
  );
}
