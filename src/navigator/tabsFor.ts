import type {ComponentType, ReactNode} from 'react';
import {moduleNames, modules, roles} from '@hallkeep/contract';
import type {Module, Role, Seat} from '@hallkeep/contract';
import {UnreadBadge} from '../components/alerts/UnreadBadge';
import type {IconName} from '../components/common';
import {moduleIcons} from '../constants/modules';
import {ActivityListScreen} from '../screens/activityScreens/ActivityListScreen';
import {DocumentList} from '../screens/documentScreens';
import {PollListScreen} from '../screens/pollScreens/PollListScreen';
import {DashboardScreen} from '../tabs/DashboardScreen';
import {FeesScreen} from '../tabs/FeesScreen';
import {GateScreen} from '../tabs/GateScreen';
import {InboxScreen} from '../tabs/InboxScreen';
import {ModuleScreen} from '../tabs/ModuleScreen';
import {MoreScreen} from '../tabs/MoreScreen';
import {WallScreen} from '../tabs/WallScreen';

export interface Tab {
  name: `${string}Tab`;
  label: string;
  icon: IconName;
  screen: (props: {route: {params: undefined}}) => ReactNode;
  roles: readonly Role[];
  /** Restricts the tab to one module. */
  module?: Module;
  Badge?: ComponentType;
}

const officeRoles: Role[] = ['owner', 'manager', 'staff', 'committee'];

/** Every tab, in display order. A role's first tab is its start screen. */
const tabs: Tab[] = [
  {
    name: 'WallTab',
    label: 'Wall',
    icon: 'bulletin-board',
    screen: WallScreen,
    roles: ['member'],
  },
  {
    name: 'ActivitiesTab',
    label: 'Activities',
    icon: 'calendar-star',
    screen: ActivityListScreen,
    roles: ['member'],
    module: 'org',
  },
  {
    name: 'DashboardTab',
    label: 'Dashboard',
    icon: 'view-dashboard',
    screen: DashboardScreen,
    roles: officeRoles,
  },
  ...modules.map((module): Tab => ({
    name: 'ModuleTab',
    label: moduleNames[module],
    icon: moduleIcons[module],
    screen: ModuleScreen,
    roles: officeRoles,
    module,
  })),
  {
    name: 'PollsTab',
    label: 'Polls',
    icon: 'vote',
    screen: PollListScreen,
    roles: ['member'],
    module: 'org',
  },
  {
    name: 'VisitorsTab',
    label: 'Visitors',
    icon: 'boom-gate',
    screen: GateScreen,
    roles: ['guard'],
  },
  {
    name: 'FeesTab',
    label: 'Fees',
    icon: 'receipt-text',
    screen: FeesScreen,
    roles: ['member'],
    module: 'org',
  },
  {
    name: 'InboxTab',
    label: 'Inbox',
    icon: 'inbox',
    screen: InboxScreen,
    roles,
    Badge: UnreadBadge,
  },
  {
    name: 'DocumentsTab',
    label: 'Documents',
    icon: 'file-sign',
    screen: DocumentList,
    roles: officeRoles,
  },
  {
    name: 'MoreTab',
    label: 'More',
    icon: 'dots-horizontal',
    screen: MoreScreen,
    roles: officeRoles,
  },
];

export const tabsFor = ({module, role}: Seat): Tab[] =>
  tabs.filter(
    tab => tab.roles.includes(role) && (!tab.module || tab.module === module),
  );
