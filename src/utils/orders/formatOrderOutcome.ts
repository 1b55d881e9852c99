import {countOf} from '@hallkeep/contract';
import type {Order} from '@hallkeep/contract';

/** "Order #12 completed · 5 points earned". */
export function formatOrderOutcome({number, status, pointsEarned}: Order) {
  const outcome = `Order #${number} ${status}`;
  return pointsEarned > 0
    ? `${outcome} · ${countOf(pointsEarned, 'point')} earned`
    : outcome;
}
