import {formatNumber} from '@hallkeep/contract';
import type {Tile} from './Tile';

export const governanceTiles: Tile[] = [
  {
    label: 'Polls',
    icon: 'vote',
    colour: 'purple',
    permission: 'polls:read',
    to: ['PollList'],
    caption: ({openPolls = 0}) => `${formatNumber(openPolls)} open`,
  },
];
