import type {InferType} from 'yup';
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
import {MAX_POINTS} from './points';

export const voucherStatuses = ['available', 'exhausted', 'expired'] as const;
export type VoucherStatus = (typeof voucherStatuses)[number];

export const voucherRecord = record({
  workspaceId: is.id,
  code: is.text,
  valueMinor: is.integer,
  /** The last valid day, in the workspace's time zone. */
  expiresAt: is.day,
  quantity: is.integer,
  issuedCount: is.integer,
  /** The points that each issue costs its holder. Null for a free voucher. */
  pointsPrice: is.integer.nullable(),
  status: is.oneOf(voucherStatuses),
  archived: is.flag,
});
export type Voucher = InferType<typeof voucherRecord>;

/** `revoked` also covers the unredeemed issues of an archived voucher. */
export const voucherIssueStatuses = [
  'usable',
  'redeemed',
  'expired',
  'revoked',
] as const;
export type VoucherIssueStatus = (typeof voucherIssueStatuses)[number];

export const voucherIssueRecord = record({
  voucherId: is.id,
  code: is.text,
  valueMinor: is.integer,
  expiresAt: is.day,
  personId: is.id,
  personName: is.text,
  pointsSpent: is.integer,
  issuedAt: is.instant,
  redeemedAt: is.instant.nullable(),
  revokedAt: is.instant.nullable(),
  status: is.oneOf(voucherIssueStatuses),
});
export type VoucherIssue = InferType<typeof voucherIssueRecord>;

const voucherFields = {
  code: field.text(40),
  valueMinor: field.amount,
  expiresAt: field.day,
  quantity: field.integer(1, 10_000_000),
  pointsPrice: field.integer(1, MAX_POINTS).notRequired(),
};

const issueQuery = listQuery({status: filter.oneOf(voucherIssueStatuses)});

export const voucherRoutes = {
  listVouchers: {
    method: 'GET',
    path: `${W}/vouchers`,
    summary: 'List vouchers; a member sees those they hold or can buy',
    access: 'catalogue:readOwn',
    topics: ['loyalty'],
    query: listQuery({
      status: filter.oneOf(voucherStatuses),
      archived: filter.flag,
    }),
    reply: pageOf(voucherRecord),
  },
  getVoucher: {
    method: 'GET',
    path: `${W}/vouchers/:id`,
    summary: 'Read a voucher',
    access: 'catalogue:readOwn',
    topics: ['loyalty'],
    reply: voucherRecord,
  },
  createVoucher: {
    method: 'POST',
    path: `${W}/vouchers`,
    summary: 'Add a voucher',
    access: 'catalogue:full',
    topics: ['loyalty'],
    body: field.shape(voucherFields),
    reply: voucherRecord,
  },
  updateVoucher: {
    method: 'PATCH',
    path: `${W}/vouchers/:id`,
    summary: 'Change or archive a voucher',
    access: 'catalogue:full',
    topics: ['loyalty'],
    body: changesTo({...voucherFields, archived: field.flag}),
    reply: voucherRecord,
  },
  listVoucherIssues: {
    method: 'GET',
    path: `${W}/vouchers/:id/issues`,
    summary: 'List a voucher’s issues, newest first',
    access: 'orders:readOwn',
    topics: ['loyalty'],
    query: issueQuery,
    reply: pageOf(voucherIssueRecord),
  },
  getVoucherIssue: {
    method: 'GET',
    path: `${W}/vouchers/:id/issues/:issueId`,
    summary: 'Read an issue of a voucher',
    access: 'orders:readOwn',
    topics: ['loyalty'],
    reply: voucherIssueRecord,
  },
  listCustomerVouchers: {
    method: 'GET',
    path: `${W}/people/:id/vouchers`,
    summary: 'List the vouchers issued to a customer, newest first',
    access: 'orders:readOwn',
    topics: ['loyalty'],
    query: issueQuery,
    reply: pageOf(voucherIssueRecord),
  },
  issueVoucher: {
    method: 'POST',
    path: `${W}/vouchers/:id/issues`,
    summary:
      'Issue a voucher; one with a points price is paid from the balance',
    access: 'orders:workOwn',
    topics: ['loyalty'],
    body: field.shape({personId: field.id}),
    reply: voucherIssueRecord,
  },
  issueVoucherToTier: {
    method: 'POST',
    path: `${W}/vouchers/:id/tier-issues`,
    summary: 'Issue a free voucher to a tier; existing holders are skipped',
    access: 'orders:work',
    topics: ['loyalty'],
    body: field.shape({tierId: field.id}),
    reply: is.shape({issued: is.integer, skipped: is.integer}),
  },
  revokeVoucherIssue: {
    method: 'POST',
    path: `${W}/voucher-issues/:id/revoke`,
    summary: 'Take back an unredeemed voucher; its points are returned',
    access: 'orders:work',
    topics: ['loyalty'],
    reply: voucherIssueRecord,
  },
} as const satisfies RouteTable;
