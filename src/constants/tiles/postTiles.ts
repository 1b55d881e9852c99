import {countOf, formatNumber} from '@hallkeep/contract';
import type {Module} from '@hallkeep/contract';
import {postIcons, postLabels} from '../posts';
import type {Tile} from './Tile';

export const createPostsTile = (module: Module): Tile => ({
  label: postLabels[module].list,
  icon: postIcons.announcement,
  colour: 'orange',
  permission: 'posts:work',
  to: ['PostList'],
  caption: ({latestPostTitle = 'Nothing posted', draftPosts}) =>
    draftPosts
      ? `${countOf(draftPosts, 'draft')} · ${latestPostTitle}`
      : latestPostTitle,
});

export const createEventsTile = (module: Module): Tile => ({
  label: postLabels[module].events,
  icon: postIcons.event,
  colour: 'green',
  permission: 'posts:work',
  to: ['ActivityList'],
  caption: ({upcomingEvents = 0}) => `${formatNumber(upcomingEvents)} upcoming`,
});

export const messagesTile: Tile = {
  label: 'Messages',
  icon: 'forum',
  colour: 'yellow',
  permission: 'messages:work',
  to: ['ThreadList'],
  caption: ({unreadThreads = 0}) => `${formatNumber(unreadThreads)} unread`,
};
