import {countOf} from '@hallkeep/contract';
import {createPostsTile, messagesTile} from './postTiles';
import {peopleTile} from './sharedTiles';
import type {TileGroups} from './Tile';

export const propertyTiles: TileGroups = {
  'Day to day': [
    {
      label: 'Visitors',
      icon: 'boom-gate',
      colour: 'orange',
      permission: 'visitors:read',
      to: ['Gate'],
      caption: ({expectedVisitors = 0}) => `${expectedVisitors} expected`,
    },
    {
      label: 'Units',
      icon: 'home-city',
      colour: 'blue',
      permission: 'units:read',
      to: ['UnitList'],
      caption: ({units = 0}) => countOf(units, 'unit'),
    },
  ],
  Residents: [
    peopleTile('Residents'),
    messagesTile,
    createPostsTile('property'),
  ],
};
