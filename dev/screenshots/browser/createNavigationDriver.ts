import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import * as screens from '../../../src/navigator/screens';
import type {NavigationDriver} from '../NavigationDriver';

// Gives the screen its back arrow, and costs less to keep mounted than the tabs.
const BASE_ROUTE = {name: 'Profile', key: 'base'};

export const createNavigationDriver = (
  container: NavigationContainerRef<ParamListBase>,
): NavigationDriver => ({
  getScreenNames: () => Object.keys(screens),
  getTabNames: () =>
    container.getRootState()?.routes[0]?.state?.routeNames ?? [],
  openTab: name =>
    container.reset({routes: [{name: 'Home', params: {screen: name}}]}),
  openScreen: (name, params) =>
    container.reset({routes: [BASE_ROUTE, {name, params}]}),
});
