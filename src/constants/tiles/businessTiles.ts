import {peopleTile} from './sharedTiles';
import type {TileGroups} from './Tile';

export const businessTiles: TileGroups = {
  Customers: [peopleTile('Customers')],
};
