import {createEventsTile, createPostsTile, messagesTile} from './postTiles';
import {peopleTile} from './sharedTiles';
import type {TileGroups} from './Tile';

export const orgTiles: TileGroups = {
  Members: [
    peopleTile('Members'),
    createEventsTile('org'),
    createPostsTile('org'),
    messagesTile,
  ],
};
