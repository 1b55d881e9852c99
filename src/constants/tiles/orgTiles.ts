import {bankStatementTile, importTile} from './importTiles';
import {createEventsTile, createPostsTile, messagesTile} from './postTiles';
import {peopleTile, reportsTile} from './sharedTiles';
import {governanceTiles} from './governanceTiles';
import type {TileGroups} from './Tile';
import {billingTiles, feeSchedulesTile} from './billingTiles';

export const orgTiles: TileGroups = {
  Members: [
    peopleTile('Members'),
    createEventsTile('org'),
    createPostsTile('org'),
    messagesTile,
  ],
  Governance: governanceTiles,
  Money: [feeSchedulesTile, ...billingTiles, bankStatementTile],
  Records: [reportsTile, importTile],
};
