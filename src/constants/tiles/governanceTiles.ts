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
  {
    label: 'Meetings',
    icon: 'gavel',
    colour: 'orange',
    permission: 'polls:read',
    to: ['MeetingList'],
    caption: ({upcomingMeetings = 0}) =>
      `${formatNumber(upcomingMeetings)} upcoming`,
  },
  {
    label: 'Committee',
    icon: 'account-tie',
    colour: 'blue',
    permission: 'polls:read',
    to: ['Committee'],
    caption: ({currentOfficeTerms = 0}) =>
      `${formatNumber(currentOfficeTerms)} in office`,
  },
];
