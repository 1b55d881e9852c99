import {formatNumber, personNouns} from '@hallkeep/contract';
import type {Dashboard, Permission} from '@hallkeep/contract';
import type {Kpi} from '../../components/common';
import type {Destination} from '../../navigator/navigation';
import type {OpenWorkspace} from '../../providers/workspaceContext';

type DashboardKpi = Kpi & {permission: Permission; to: Destination};

/** Every card. The dashboard shows those that the role may read in this module. */
export const kpisOf = (
  figures: Dashboard,
  {module}: OpenWorkspace,
): DashboardKpi[] => [
  {
    permission: 'people:read',
    icon: 'account-group',
    tone: 'blue',
    value: formatNumber(figures.activeMembers),
    label: `Active ${personNouns[module]}s`,
    to: ['PersonList', {status: 'active'}],
  },
  {
    permission: 'activities:read',
    icon: 'account-plus',
    tone: 'green',
    value: formatNumber(figures.newMembers),
    label: 'New members',
    to: [
      'PersonList',
      {status: 'active', joinedFrom: figures.from, joinedTo: figures.to},
    ],
  },
  {
    permission: 'activities:read',
    icon: 'account-minus',
    tone: 'red',
    value: formatNumber(figures.departedMembers),
    label: 'Departed',
    to: ['PersonList', {leftFrom: figures.from, leftTo: figures.to}],
  },
  {
    permission: 'activities:read',
    icon: 'hand-wave',
    tone: 'purple',
    value: formatNumber(figures.engagedPeople),
    label: 'Took part',
    to: ['EngagedPersonList', {from: figures.from, to: figures.to}],
  },
];
