import {createEventsTile, createPostsTile, messagesTile} from './postTiles';
import {peopleTile} from './sharedTiles';
import type {TileGroups} from './Tile';

export const businessTiles: TileGroups = {
  Customers: [peopleTile('Customers')],
  Community: [
    createEventsTile('business'),
    messagesTile,
    createPostsTile('business'),
  ],
};
