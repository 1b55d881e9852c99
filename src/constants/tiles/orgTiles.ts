import {peopleTile} from './sharedTiles';
import type {TileGroups} from './Tile';

export const orgTiles: TileGroups = {
  Members: [peopleTile('Members')],
};
