import type {InferType} from 'yup';
import {is, record} from '../wire';

export const itemTypes = ['product', 'service'] as const;
export type ItemType = (typeof itemTypes)[number];

export const itemStatuses = ['active', 'draft', 'archived'] as const;
export type ItemStatus = (typeof itemStatuses)[number];

export const catalogItemRecord = record({
  workspaceId: is.id,
  type: is.oneOf(itemTypes),
  name: is.text,
  priceMinor: is.integer,
  /** Null when stock is not tracked. */
  stock: is.integer.nullable(),
  lowStockThreshold: is.integer,
  /** True for an active item whose stock is at or below its threshold. */
  lowStock: is.flag,
  status: is.oneOf(itemStatuses),
});
export type CatalogItem = InferType<typeof catalogItemRecord>;

export const stockMovementRecord = record({
  itemId: is.id,
  kind: is.oneOf(['adjustment', 'sale', 'return']),
  /** The signed change in stock. */
  quantity: is.integer,
  orderId: is.id.nullable(),
  orderNumber: is.integer.nullable(),
  createdByName: is.text.nullable(),
});
export type StockMovement = InferType<typeof stockMovementRecord>;

export const promotionKinds = ['percent', 'amount'] as const;
export type PromotionKind = (typeof promotionKinds)[number];

export const promotionStatuses = ['running', 'scheduled', 'ended'] as const;
export type PromotionStatus = (typeof promotionStatuses)[number];

export const promotionRecord = record({
  workspaceId: is.id,
  name: is.text,
  kind: is.oneOf(promotionKinds),
  /** A whole percentage or minor units, according to `kind`. */
  value: is.integer,
  startsAt: is.instant,
  /** Inclusive. */
  endsAt: is.instant,
  status: is.oneOf(promotionStatuses),
  archived: is.flag,
});
export type Promotion = InferType<typeof promotionRecord>;
