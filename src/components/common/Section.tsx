import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

export interface SectionProps extends PropsWithChildren {
  title: string;
  /** A link button at the heading's right. */
  action?: ReactNode;
}

export function Section({title, action, children}: SectionProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <Text role="heading" size={18} weight="bold" className="flex-1">
          {title}
        </Text>
        {!!action && <View className="-my-2.5 -mr-3 flex-row">{action}</View>}
      </View>
      {children}
    </View>
  );
}
