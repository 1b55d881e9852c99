import {View} from 'react-native';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Icon, Text, Touchable} from '../components/common';
import {useWorkspace} from '../providers/workspaceContext';
import {tabsFor} from './tabsFor';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-white"
      style={{paddingBottom: insets.bottom}}>
      {tabsFor(useWorkspace()).map(({name, label, icon, Badge}, index) => {
        const isOpen = index === state.index;
        const tone = isOpen ? 'purple' : 'ink';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            className="h-[75px] min-w-11 flex-auto items-center justify-center gap-1 min-[360px]:min-w-[19%]">
            <Icon name={icon} tone={tone} />
            <Text
              size={12}
              weight="semibold"
              tone={tone}
              maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
            {Badge && <Badge />}
          </Touchable>
        );
      })}
    </View>
  );
}
