import {CommonActions, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

/** A screen's props. Its parameters are typed wherever it is navigated to. */
export type {StaticScreenProps as ScreenProps} from '@react-navigation/native';

type Params = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

/** A screen with its parameters, for tables of tiles and rows. */
export type Destination = {
  [Name in keyof Params]: undefined extends Params[Name]
    ? [Name, Params[Name]?]
    : [Name, Params[Name]];
}[keyof Params];

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<Params>>();

export function useOpen() {
  const navigation = useNavigation();
  return ([name, params]: Destination) =>
    navigation.dispatch(CommonActions.navigate(name, params));
}
