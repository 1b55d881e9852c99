import type {InferType} from 'yup';
import {paymentMethods} from '../money';
import {is, record} from '../wire';
import {orderStatuses} from './status';

/** `name` and `priceMinor` are the item's at the time of placement. */
const orderLine = is.shape({
  itemId: is.id,
  name: is.text,
  qty: is.integer,
  priceMinor: is.integer,
});
export type OrderLine = InferType<typeof orderLine>;

/** "2 × Flat white, 1 × Almond bun", with no-break spaces around each sign. */
export const formatOrderLines = (lines: readonly OrderLine[]): string =>
  lines.map(({qty, name}) => `${qty}\u00A0×\u00A0${name}`).join(', ');

export const orderRecord = record({
  workspaceId: is.id,
  number: is.integer,
  personId: is.id.nullable(),
  personName: is.text.nullable(),
  status: is.oneOf(orderStatuses),
  lines: is.listOf(orderLine),
  note: is.text.nullable(),
  subtotalMinor: is.integer,
  promotionName: is.text.nullable(),
  promotionDiscountMinor: is.integer,
  voucherIssueId: is.id.nullable(),
  voucherCode: is.text.nullable(),
  voucherDiscountMinor: is.integer,
  totalMinor: is.integer,
  paymentMethod: is.oneOf(paymentMethods).nullable(),
  pointsEarned: is.integer,
  completedAt: is.instant.nullable(),
  cancelledAt: is.instant.nullable(),
  /** Set when the order was cancelled by a refund. */
  refundedOn: is.day.nullable(),
  /** Always null for members. */
  refundReason: is.text.nullable(),
});
export type Order = InferType<typeof orderRecord>;

/** An item's sales in a period, less the refunds made in it. */
export const itemSalesRecord = is.shape({
  itemId: is.id,
  name: is.text,
  qty: is.integer,
  /** At catalogue prices, before promotions and vouchers. */
  grossMinor: is.integer,
});
export type ItemSales = InferType<typeof itemSalesRecord>;
