import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useNavigation, useRoute} from '@react-navigation/native';
import {IconButton, Text} from '../common';

export interface PageHeaderProps {
  title: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function PageHeader({title, actions}: PageHeaderProps) {
  const navigation = useNavigation();
  const {key} = useRoute();
  const state = navigation.getState();
  const isTab = state?.type === 'tab';
  const isRoot = isTab || state?.routes[0]?.key === key;
  // Without a More tab, this is the way to sign out or switch workspace.
  const offersAccount = isRoot && !state?.routeNames.includes('MoreTab');
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <View className="min-w-11 grow basis-0 flex-row">
        {!isRoot && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Text
        role="heading"
        size={20}
        weight="bold"
        numberOfLines={2}
        className="max-w-[66%] shrink text-center">
        {title}
      </Text>
      <View className="min-w-11 grow basis-0 flex-row justify-end">
        {actions}
        {offersAccount && (
          <IconButton
            icon="account-circle"
            label="Account"
            onPress={() => navigation.navigate('More')}
          />
        )}
      </View>
    </View>
  );
}
