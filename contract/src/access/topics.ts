import type {Permission} from './matrix';

/**
 * The kinds of record that live events and cached lists are keyed by, and who
 * hears of every change to each. Anyone else hears only what is addressed to
 * them.
 */
export const topicAudiences = {
  workspace: 'everyone',
  account: 'addressees',
  alerts: 'addressees',
  memberships: 'people:read',
  audit: 'audit:read',
  mail: 'dashboard:read',
  people: 'people:read',
  units: 'units:read',
  invoices: 'invoices:read',
  feeSchedules: 'billing:read',
  visitors: 'visitors:read',
  incidents: 'incidents:read',
  facilities: 'facilities:readOwn',
  bookings: 'bookings:read',
  posts: 'posts:read',
  // Changes to published posts, which members also receive.
  wall: 'posts:readOwn',
  messages: 'messages:read',
  catalogue: 'catalogue:read',
  orders: 'orders:read',
  loyalty: 'orders:read',
  documents: 'documents:read',
  activities: 'activities:read',
  polls: 'polls:read',
  meetings: 'polls:read',
  imports: 'oversight:full',
} as const satisfies Record<string, Permission | 'everyone' | 'addressees'>;

export type Topic = keyof typeof topicAudiences;

export const topics = Object.keys(topicAudiences) as Topic[];
