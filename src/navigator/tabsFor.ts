import {moduleNames} from '@hallkeep/contract';
import type {Seat} from '@hallkeep/contract';
import type {IconName} from '../components/common';
import {moduleIcons} from '../constants/modules';
import {DashboardScreen} from '../tabs/DashboardScreen';
import {ModuleScreen} from '../tabs/ModuleScreen';
import {MoreScreen} from '../tabs/MoreScreen';

export interface Tab {
  name: `${string}Tab`;
  label: string;
  icon: IconName;
  screen: (props: {route: {params: undefined}}) => React.ReactNode;
}

const more: Tab = {
  name: 'MoreTab',
  label: 'More',
  icon: 'dots-horizontal',
  screen: MoreScreen,
};

export function tabsFor({module, role}: Seat): Tab[] {
  if (role === 'guard' || role === 'member') {
    return [more];
  }
  return [
    {
      name: 'DashboardTab',
      label: 'Dashboard',
      icon: 'view-dashboard',
      screen: DashboardScreen,
    },
    {
      name: 'ModuleTab',
      label: moduleNames[module],
      icon: moduleIcons[module],
      screen: ModuleScreen,
    },
    more,
  ];
}
