import {calculatePointsEarned, getPointsRate} from '@hallkeep/contract';
import type {Order, PaymentMethod} from '@hallkeep/contract';
import {creditPoints, lockPointsAccount} from '../loyalty/creditPoints';
import {listAllTiers} from '../loyalty/tierQueries';
import type {Write} from '../platform/scopes';

type PricedOrder = Pick<Order, 'personId' | 'totalMinor'>;

// The account lock makes a customer's concurrent orders see each other's tier changes.
async function calculateOrderPoints(
  tx: Write,
  {personId, totalMinor}: PricedOrder,
) {
  if (!personId) {
    return 0;
  }
  const tiers = await listAllTiers(tx);
  const {points} = await lockPointsAccount(tx, personId);
  return calculatePointsEarned(
    totalMinor,
    tx.workspace.currency,
    getPointsRate(tiers, points),
  );
}

/** The column values that complete an order. Save them, then call `creditOrderPoints`. */
export const buildCompletion = async (
  tx: Write,
  order: PricedOrder,
  paymentMethod?: PaymentMethod,
) => ({
  status: 'completed' as const,
  completedAt: tx.now,
  completedOn: tx.today,
  paymentMethod,
  pointsEarned: await calculateOrderPoints(tx, order),
});

export type Completion = Awaited<ReturnType<typeof buildCompletion>>;

/** Credits the order's `pointsEarned`, or for `refunded` debits exactly the same. */
export async function creditOrderPoints(
  tx: Write,
  {id: orderId, personId, pointsEarned}: Order,
  kind: 'earned' | 'refunded',
) {
  if (personId && pointsEarned > 0) {
    const amount = kind === 'earned' ? pointsEarned : -pointsEarned;
    await creditPoints(tx, [{personId, kind, amount, orderId}]);
  }
}
