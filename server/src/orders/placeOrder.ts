import {formatMoney, formatOrderLines, rolesThatCan} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import {changeStock} from '../catalogue/stock';
import {takeNumbers} from '../platform/database/numbers';
import type {CallerWrite} from '../platform/scopes';
import {buildCompletion, creditOrderPoints} from './completion';
import type {Completion} from './completion';
import {prepareOrder} from './prepareOrder';
import type {OrderBody, PreparedOrder} from './prepareOrder';
import {orders} from './queries';

export const ORDER_SERIES = 'orders';

// Lock order for every order write: order, items, voucher issue, points account, number series.

async function insertOrder(
  tx: CallerWrite,
  {values, stockChanges}: PreparedOrder,
  state: {status: 'placed'} | Completion,
) {
  const number = await takeNumbers(tx, ORDER_SERIES);
  const order = await orders.insert(tx, {...values, ...state, number});
  await changeStock(tx, stockChanges, {kind: 'sale', orderId: order.id});
  tx.announce('orders', [order.personId]);
  return order;
}

export async function placeOrder(tx: CallerWrite, body: OrderBody) {
  const prepared = await prepareOrder(tx, body);
  const order = await insertOrder(tx, prepared, {status: 'placed'});
  const total = formatMoney(order.totalMinor, tx.workspace.currency);
  await raiseAlert(tx, {
    kind: 'order_placed',
    entityId: order.id,
    title: `New order #${order.number}`,
    body: [order.personName, total, formatOrderLines(order.lines)]
      .filter(Boolean)
      .join(' · '),
    to: {roles: rolesThatCan('business', 'orders:work')},
  });
  return order;
}

export async function recordCounterSale(
  tx: CallerWrite,
  body: BodyOf<typeof routes.recordCounterSale>,
) {
  const prepared = await prepareOrder(tx, body);
  const completion = await buildCompletion(
    tx,
    prepared.values,
    body.paymentMethod,
  );
  const order = await insertOrder(tx, prepared, completion);
  await creditOrderPoints(tx, order, 'earned');
  return order;
}
