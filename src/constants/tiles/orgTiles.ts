import {createEventsTile, createPostsTile, messagesTile} from './postTiles';
import {peopleTile} from './sharedTiles';
import {governanceTiles} from './governanceTiles';
import type {TileGroups} from './Tile';

export const orgTiles: TileGroups = {
  Members: [
    peopleTile('Members'),
    createEventsTile('org'),
    createPostsTile('org'),
    messagesTile,
  ],
  Governance: governanceTiles,
};
