import {Children} from 'react';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

/** An odd last card takes the whole row. */
export function TwoColumns({children}: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        child => child && <View className="grow basis-[40%]">{child}</View>,
      )}
    </View>
  );
}
