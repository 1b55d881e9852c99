import type {Order} from '@hallkeep/contract';
import {returnOrderStock} from '../catalogue/stock';
import {undoVoucherRedemption} from '../loyalty/redeemVoucherIssue';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {creditOrderPoints} from './completion';
import {orders} from './queries';

/** Cancels a locked order, and returns its stock and its voucher. */
export async function cancelOrder(
  tx: Write,
  order: Order,
  refund?: Pick<Order, 'refundedOn' | 'refundReason'>,
) {
  await returnOrderStock(tx, order.id);
  if (order.voucherIssueId) {
    await undoVoucherRedemption(tx, order.voucherIssueId);
  }
  return orders.update(tx, order.id, {
    status: 'cancelled',
    cancelledAt: tx.now,
    ...refund,
  });
}

export async function refundOrder(tx: Write, id: string, refundReason: string) {
  const order = await orders.lock(tx, id);
  if (order.status !== 'completed') {
    throw refused(
      order.refundedOn
        ? 'This order has already been refunded.'
        : 'Only a completed order can be refunded.',
    );
  }
  const refunded = await cancelOrder(tx, order, {
    refundedOn: tx.today,
    refundReason,
  });
  await creditOrderPoints(tx, order, 'refunded');
  tx.announce('orders', [order.personId]);
  return refunded;
}
