import {loyaltyTiles, salesTiles} from './commerceTiles';
import {importTile} from './importTiles';
import {createEventsTile, createPostsTile, messagesTile} from './postTiles';
import {peopleTile, reportsTile} from './sharedTiles';
import type {TileGroups} from './Tile';

export const businessTiles: TileGroups = {
  Sales: salesTiles,
  Customers: [peopleTile('Customers'), ...loyaltyTiles],
  Community: [
    createEventsTile('business'),
    messagesTile,
    createPostsTile('business'),
  ],
  Records: [reportsTile, importTile],
};
