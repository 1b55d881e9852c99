import type {ComponentType} from 'react';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useWorkspace} from '../providers/workspaceContext';
import {TabBar} from './TabBar';
import {tabsFor} from './tabsFor';
import {usePendingAlert} from './usePendingAlert';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function HomeTabs() {
  usePendingAlert();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabsFor(useWorkspace()).map(({name, screen}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen as ComponentType}
        />
      ))}
    </Tabs.Navigator>
  );
}
