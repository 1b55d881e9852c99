import {W, changesTo, field, filter, isId, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {
  catalogItemRecord,
  itemStatuses,
  itemTypes,
  promotionKinds,
  promotionRecord,
  promotionStatuses,
  stockMovementRecord,
} from './records';

const MAX_STOCK = 100_000_000;

/** Matches the column default. */
export const DEFAULT_LOW_STOCK_THRESHOLD = 5;

export const catalogItemFields = {
  type: field.oneOf(itemTypes),
  name: field.text(120),
  priceMinor: field.price,
  status: field.oneOf(itemStatuses),
  stock: field.integer(0, MAX_STOCK).notRequired(),
  lowStockThreshold: field.integer(0, MAX_STOCK).optional(),
};

const promotionFields = {
  name: field.text(120),
  kind: field.oneOf(promotionKinds),
  value: field.amount,
  startsAt: field.dayOrInstant,
  endsAt: field.dayOrInstant,
};

const commaSeparatedIds = field
  .text(4000)
  .test(
    'ids',
    'Send ids separated by commas.',
    value => !value || value.split(',').every(isId),
  )
  .optional();

export const catalogueRoutes = {
  listCatalogItems: {
    method: 'GET',
    path: `${W}/catalog-items`,
    summary: 'List catalogue items by name; archived ones only by `status`',
    access: 'catalogue:readOwn',
    topics: ['catalogue'],
    query: listQuery({
      type: filter.oneOf(itemTypes),
      status: filter.oneOf(itemStatuses),
      lowStock: filter.flag,
      ids: commaSeparatedIds,
    }),
    reply: pageOf(catalogItemRecord),
  },
  getCatalogItem: {
    method: 'GET',
    path: `${W}/catalog-items/:id`,
    summary: 'Read a catalogue item',
    access: 'catalogue:readOwn',
    topics: ['catalogue'],
    reply: catalogItemRecord,
  },
  createCatalogItem: {
    method: 'POST',
    path: `${W}/catalog-items`,
    summary: 'Add a product or service',
    access: 'catalogue:full',
    topics: ['catalogue'],
    body: field.shape(catalogItemFields),
    reply: catalogItemRecord,
  },
  updateCatalogItem: {
    method: 'PATCH',
    path: `${W}/catalog-items/:id`,
    summary: 'Change, recount or archive a catalogue item',
    access: 'catalogue:full',
    topics: ['catalogue'],
    body: changesTo(catalogItemFields),
    reply: catalogItemRecord,
  },
  restockCatalogItem: {
    method: 'POST',
    path: `${W}/catalog-items/:id/restock`,
    summary: 'Add a delivery to an item’s stock',
    access: 'catalogue:full',
    topics: ['catalogue'],
    body: field.shape({quantity: field.integer(1, MAX_STOCK)}),
    reply: catalogItemRecord,
  },
  listStockMovements: {
    method: 'GET',
    path: `${W}/catalog-items/:id/stock-movements`,
    summary: 'List an item’s stock changes, newest first',
    access: 'catalogue:read',
    topics: ['catalogue'],
    query: listQuery({}),
    reply: pageOf(stockMovementRecord),
  },
  listPromotions: {
    method: 'GET',
    path: `${W}/promotions`,
    summary: 'List promotions, latest end first',
    access: 'catalogue:readOwn',
    topics: ['catalogue'],
    query: listQuery({
      status: filter.oneOf(promotionStatuses),
      archived: filter.flag,
    }),
    reply: pageOf(promotionRecord),
  },
  getPromotion: {
    method: 'GET',
    path: `${W}/promotions/:id`,
    summary: 'Read a promotion',
    access: 'catalogue:readOwn',
    topics: ['catalogue'],
    reply: promotionRecord,
  },
  createPromotion: {
    method: 'POST',
    path: `${W}/promotions`,
    summary: 'Add a promotion; each bound is an instant or a whole day',
    access: 'catalogue:full',
    topics: ['catalogue'],
    body: field.shape(promotionFields),
    reply: promotionRecord,
  },
  updatePromotion: {
    method: 'PATCH',
    path: `${W}/promotions/:id`,
    summary: 'Change or archive a promotion',
    access: 'catalogue:full',
    topics: ['catalogue'],
    body: changesTo({...promotionFields, archived: field.flag}),
    reply: promotionRecord,
  },
} as const satisfies RouteTable;
