import {countOf} from '@hallkeep/contract';
import type {Tile} from './Tile';

export const peopleTile = (label: string): Tile => ({
  label,
  icon: 'account-group',
  colour: 'purple',
  permission: 'people:read',
  to: ['PersonList'],
  caption: ({activePeople = 0}) => countOf(activePeople, 'person', 'people'),
});

export const reportsTile: Tile = {
  label: 'Reports',
  icon: 'chart-box',
  colour: 'purple',
  permission: 'dashboard:read',
  to: ['ReportList'],
  caption: () => 'Month end',
};
