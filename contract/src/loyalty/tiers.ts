import type {InferType} from 'yup';
import {W, changesTo, field, is, listQuery, pageOf, record} from '../wire';
import type {RouteTable} from '../wire';
import {MAX_POINTS} from './points';

/** Enough for one point per million major units, as high-denomination currencies need. */
export const POINTS_RATE_DECIMALS = 6;

/** Small enough that one page lists every tier. */
export const MAX_TIERS = 50;

export const tierRecord = record({
  workspaceId: is.id,
  name: is.text,
  minPoints: is.integer,
  /** Points earned per major currency unit paid. */
  pointsPerUnit: is.number,
  anniversaryPoints: is.integer,
});
export type Tier = InferType<typeof tierRecord>;

const tierFields = {
  name: field.text(60),
  minPoints: field.integer(0, MAX_POINTS),
  pointsPerUnit: field.decimal(1000, POINTS_RATE_DECIMALS),
  anniversaryPoints: field.integer(0, MAX_POINTS).optional(),
};

export const tierRoutes = {
  listTiers: {
    method: 'GET',
    path: `${W}/tiers`,
    summary: 'List tiers, lowest first',
    access: 'catalogue:readOwn',
    topics: ['loyalty'],
    query: listQuery({}),
    reply: pageOf(tierRecord),
  },
  getTier: {
    method: 'GET',
    path: `${W}/tiers/:id`,
    summary: 'Read a tier',
    access: 'catalogue:readOwn',
    topics: ['loyalty'],
    reply: tierRecord,
  },
  createTier: {
    method: 'POST',
    path: `${W}/tiers`,
    summary: 'Add a tier',
    access: 'catalogue:full',
    topics: ['loyalty'],
    body: field.shape(tierFields),
    reply: tierRecord,
  },
  updateTier: {
    method: 'PATCH',
    path: `${W}/tiers/:id`,
    summary: 'Change a tier; a new threshold applies to every customer',
    access: 'catalogue:full',
    topics: ['loyalty'],
    body: changesTo(tierFields),
    reply: tierRecord,
  },
  deleteTier: {
    method: 'DELETE',
    path: `${W}/tiers/:id`,
    summary: 'Delete a tier; its customers move to the tier below',
    access: 'catalogue:full',
    topics: ['loyalty'],
  },
} as const satisfies RouteTable;
