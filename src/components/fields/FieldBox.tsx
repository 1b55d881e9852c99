import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

type Props = PropsWithChildren<{error?: string; isFocused?: boolean}>;

export function FieldBox({error, isFocused, children}: Props) {
  const border = isFocused ? 'border-purple' : 'border-edge';
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-input border bg-well ${error ? 'border-red' : border}`}>
      {children}
    </View>
  );
}
