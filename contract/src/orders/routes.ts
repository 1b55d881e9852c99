import {dashboardRoutes} from '../dashboard';
import {paymentMethods} from '../money';
import {
  W,
  buildStatusChangeBody,
  changesTo,
  field,
  filter,
  is,
  listQuery,
  pageOf,
  reasonBody,
} from '../wire';
import type {RouteTable} from '../wire';
import {itemSalesRecord, orderRecord} from './records';
import {orderStatuses} from './status';

export const MAX_ORDER_LINES = 100;
export const MAX_ORDER_NOTE_LENGTH = 500;
const MAX_LINE_QUANTITY = 100_000;

export const orderLineBody = field.shape({
  itemId: field.id,
  qty: field.integer(1, MAX_LINE_QUANTITY),
});

const orderFields = {
  personId: field.id.notRequired(),
  lines: field
    .listOf(orderLineBody, MAX_ORDER_LINES)
    .min(1, 'Add at least one item.'),
  voucherIssueId: field.id.notRequired(),
  note: field.text(MAX_ORDER_NOTE_LENGTH).notRequired(),
  /** A precondition, not a price: the order is refused if the server's total differs. */
  expectedTotalMinor: field.price.optional(),
};

const orderWriteTopics = ['orders', 'catalogue', 'loyalty'] as const;

export const orderRoutes = {
  listOrders: {
    method: 'GET',
    path: `${W}/orders`,
    summary: 'List orders, newest first',
    access: 'orders:readOwn',
    topics: ['orders'],
    query: listQuery({
      status: filter.oneOf(orderStatuses),
      open: filter.flag,
      personId: filter.id,
      completedFrom: filter.day,
      completedTo: filter.day,
    }),
    reply: pageOf(orderRecord),
  },
  getOrder: {
    method: 'GET',
    path: `${W}/orders/:id`,
    summary: 'Read an order',
    access: 'orders:readOwn',
    topics: ['orders'],
    reply: orderRecord,
  },
  placeOrder: {
    method: 'POST',
    path: `${W}/orders`,
    summary: 'Place an order; the server prices it',
    access: 'orders:workOwn',
    topics: orderWriteTopics,
    body: field.shape(orderFields),
    reply: orderRecord,
  },
  updateOrder: {
    method: 'PATCH',
    path: `${W}/orders/:id`,
    summary: 'Change the note of an open order',
    access: 'orders:work',
    topics: ['orders'],
    body: changesTo({note: orderFields.note}),
    reply: orderRecord,
  },
  recordCounterSale: {
    method: 'POST',
    path: `${W}/counter-sales`,
    summary: 'Place and complete an order in one step',
    access: 'orders:work',
    topics: orderWriteTopics,
    body: field.shape({
      ...orderFields,
      paymentMethod: field.oneOf(paymentMethods),
    }),
    reply: orderRecord,
  },
  changeOrderStatus: {
    method: 'POST',
    path: `${W}/orders/:id/status`,
    summary: 'Move an order forward or cancel it',
    access: 'orders:workOwn',
    topics: orderWriteTopics,
    body: buildStatusChangeBody(orderStatuses).shape({
      paymentMethod: field.oneOf(paymentMethods).optional(),
    }),
    reply: orderRecord,
  },
  refundOrder: {
    method: 'POST',
    path: `${W}/orders/:id/refund`,
    summary: 'Refund a completed order',
    access: 'orders:full',
    topics: orderWriteTopics,
    body: reasonBody,
    reply: orderRecord,
  },
  listBestSellers: {
    method: 'GET',
    path: `${W}/best-sellers`,
    summary: 'List the five items sold most in a period that ends today',
    access: 'orders:read',
    topics: ['orders'],
    query: dashboardRoutes.getDashboard.query,
    reply: is.shape({items: is.listOf(itemSalesRecord)}),
  },
} as const satisfies RouteTable;
