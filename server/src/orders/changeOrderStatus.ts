import {canChangeOrderStatus, formatOrderLines} from '@hallkeep/contract';
import type {BodyOf, Order, routes} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import {notPermitted, refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import {assertExpectedStatus} from '../platform/database/records';
import type {Write} from '../platform/scopes';
import {cancelOrder} from './cancelOrder';
import {buildCompletion, creditOrderPoints} from './completion';
import {orders} from './queries';

type StatusChange = BodyOf<typeof routes.changeOrderStatus>;

function assertChangeAllowed(
  tx: Write,
  order: Order,
  {status, from}: StatusChange,
) {
  if (isMember(tx) && status !== 'cancelled') {
    throw notPermitted();
  }
  assertExpectedStatus(order, from);
  if (order.status === 'completed' && status === 'cancelled') {
    throw refused(
      'A completed order cannot be cancelled. A manager can refund it.',
    );
  }
  if (!canChangeOrderStatus(order.status, status)) {
    throw refused(`This order is already ${order.status}.`);
  }
  if (isMember(tx) && order.status !== 'placed') {
    throw refused('This order has been accepted. Ask the staff to cancel it.');
  }
}

async function applyChange(
  tx: Write,
  order: Order,
  {status, paymentMethod}: StatusChange,
) {
  if (status === 'cancelled') {
    return cancelOrder(tx, order);
  }
  if (status !== 'completed') {
    return orders.update(tx, order.id, {status});
  }
  const completion = await buildCompletion(tx, order, paymentMethod);
  const completed = await orders.update(tx, order.id, completion);
  await creditOrderPoints(tx, completed, 'earned');
  return completed;
}

export async function changeOrderStatus(
  tx: Write,
  id: string,
  change: StatusChange,
) {
  const current = await orders.lock(tx, id, change.version);
  assertChangeAllowed(tx, current, change);
  const order = await applyChange(tx, current, change);

  if (
    order.personId &&
    (order.status === 'ready' || order.status === 'cancelled')
  ) {
    await raiseAlert(tx, {
      kind: 'order_updated',
      entityId: id,
      title: `Your order #${order.number} is ${order.status}`,
      body: formatOrderLines(order.lines),
      to: {personIds: [order.personId]},
    });
  }
  tx.announce('orders', [order.personId]);
  return order;
}
