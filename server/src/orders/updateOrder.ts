import {isOrderOpen} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {orders} from './queries';

export async function updateOrder(
  tx: Write,
  id: string,
  {version, note}: BodyOf<typeof routes.updateOrder>,
) {
  const {status, personId} = await orders.lock(tx, id, version);
  if (!isOrderOpen(status)) {
    throw refused(`This order is already ${status}.`);
  }
  tx.announce('orders', [personId]);
  return orders.update(tx, id, {note});
}
