import type {Module, PostKind} from '@hallkeep/contract';
import type {IconName} from '../components/common';

export const postIcons: Record<PostKind, IconName> = {
  wall: 'bulletin-board',
  announcement: 'bullhorn',
  event: 'calendar-star',
};

interface PostLabels {
  list: string;
  event: string;
  events: string;
}

export const postLabels: Record<Module, PostLabels> = {
  business: {list: 'Posts', event: 'Event', events: 'Events'},
  property: {list: 'Announcements', event: 'Event', events: 'Events'},
  org: {list: 'Wall', event: 'Activity', events: 'Activities'},
};

export const getPostKindLabel = (kind: PostKind, module: Module): string =>
  ({
    wall: 'Wall post',
    announcement: 'Announcement',
    event: postLabels[module].event,
  })[kind];
