import type {InferType} from 'yup';
import {imageUrlField} from '../images';
import {
  W,
  changesTo,
  field,
  filter,
  is,
  listQuery,
  pageOf,
  record,
} from '../wire';
import type {RouteTable} from '../wire';

export const badgeRecord = record({
  workspaceId: is.id,
  name: is.text,
  iconUrl: is.text.nullable(),
  archived: is.flag,
});
export type Badge = InferType<typeof badgeRecord>;

export const badgeAwardRecord = record({
  badgeId: is.id,
  badgeName: is.text,
  iconUrl: is.text.nullable(),
  personId: is.id,
  personName: is.text,
  awardedAt: is.instant,
});
export type BadgeAward = InferType<typeof badgeAwardRecord>;

const badgeFields = {
  name: field.text(60),
  iconUrl: imageUrlField.notRequired(),
};

export const badgeRoutes = {
  listBadges: {
    method: 'GET',
    path: `${W}/badges`,
    summary: 'List badges by name',
    access: 'catalogue:readOwn',
    topics: ['loyalty'],
    query: listQuery({archived: filter.flag}),
    reply: pageOf(badgeRecord),
  },
  getBadge: {
    method: 'GET',
    path: `${W}/badges/:id`,
    summary: 'Read a badge',
    access: 'catalogue:readOwn',
    topics: ['loyalty'],
    reply: badgeRecord,
  },
  createBadge: {
    method: 'POST',
    path: `${W}/badges`,
    summary: 'Add a badge',
    access: 'catalogue:full',
    topics: ['loyalty'],
    body: field.shape(badgeFields),
    reply: badgeRecord,
  },
  updateBadge: {
    method: 'PATCH',
    path: `${W}/badges/:id`,
    summary: 'Change or archive a badge',
    access: 'catalogue:full',
    topics: ['loyalty'],
    body: changesTo({...badgeFields, archived: field.flag}),
    reply: badgeRecord,
  },
  listBadgeAwards: {
    method: 'GET',
    path: `${W}/badges/:id/awards`,
    summary: 'List a badge’s awards, newest first',
    access: 'orders:readOwn',
    topics: ['loyalty'],
    query: listQuery({}),
    reply: pageOf(badgeAwardRecord),
  },
  listCustomerBadges: {
    method: 'GET',
    path: `${W}/people/:id/badges`,
    summary: 'List the badges awarded to a customer, newest first',
    access: 'orders:readOwn',
    topics: ['loyalty'],
    query: listQuery({}),
    reply: pageOf(badgeAwardRecord),
  },
  awardBadge: {
    method: 'POST',
    path: `${W}/badges/:id/awards`,
    summary: 'Award a badge to a customer',
    access: 'orders:work',
    topics: ['loyalty'],
    body: field.shape({personId: field.id}),
    reply: badgeAwardRecord,
  },
  revokeBadgeAward: {
    method: 'DELETE',
    path: `${W}/badge-awards/:id`,
    summary: 'Take a badge back',
    access: 'orders:work',
    topics: ['loyalty'],
  },
} as const satisfies RouteTable;
