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
