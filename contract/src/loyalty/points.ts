import type {InferType} from 'yup';
import {W, field, is, listQuery, pageOf, reasonBody, record} from '../wire';
import type {RouteTable} from '../wire';

/** The upper bound of any points value in a request. */
export const MAX_POINTS = 1_000_000_000;

export const pointsEntryKinds = [
  'earned',
  'refunded',
  'spent',
  'returned',
  'adjusted',
  'anniversary',
  'opening',
] as const;
export type PointsEntryKind = (typeof pointsEntryKinds)[number];

export const pointsEntryRecord = record({
  personId: is.id,
  kind: is.oneOf(pointsEntryKinds),
  /** The change in the person's `points`, which set the tier. */
  pointsDelta: is.integer,
  /** The change in the person's spendable `pointsBalance`. */
  balanceDelta: is.integer,
  orderId: is.id.nullable(),
  orderNumber: is.integer.nullable(),
  voucherCode: is.text.nullable(),
  /** Always null for members, as is `createdByName`. */
  reason: is.text.nullable(),
  createdByName: is.text.nullable(),
});
export type PointsEntry = InferType<typeof pointsEntryRecord>;

export const pointsRoutes = {
  listPointsEntries: {
    method: 'GET',
    path: `${W}/people/:id/points`,
    summary: 'List a customer’s points ledger, newest first',
    access: 'orders:readOwn',
    topics: ['loyalty'],
    query: listQuery({}),
    reply: pageOf(pointsEntryRecord),
  },
  adjustPoints: {
    method: 'POST',
    path: `${W}/people/:id/points`,
    summary: 'Adjust a customer’s points; a negative number deducts',
    access: 'orders:full',
    topics: ['loyalty'],
    body: reasonBody.shape({
      points: field
        .integer(-MAX_POINTS, MAX_POINTS)
        .notOneOf([0], 'Enter a number other than zero.'),
    }),
    reply: pointsEntryRecord,
  },
} as const satisfies RouteTable;
