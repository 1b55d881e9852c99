import type {Promotion} from '../catalogue';
import {calculatePercentageMinor} from '../money';
import type {Order, OrderLine} from './records';

type PromotionTerms = Pick<Promotion, 'name' | 'kind' | 'value'>;

export type OrderTotals = Pick<
  Order,
  | 'subtotalMinor'
  | 'promotionName'
  | 'promotionDiscountMinor'
  | 'voucherCode'
  | 'voucherDiscountMinor'
  | 'totalMinor'
>;

function calculateDiscount(subtotalMinor: number, promotion: PromotionTerms) {
  if (promotion.kind === 'amount') {
    return Math.min(promotion.value, subtotalMinor);
  }
  // The amount to pay is rounded half up, and the discount is the difference.
  return (
    subtotalMinor -
    calculatePercentageMinor(subtotalMinor, 100 - promotion.value)
  );
}

/** Applies the promotion that saves most, then the voucher, down to zero at most. */
export function calculateOrderTotals(
  lines: readonly Pick<OrderLine, 'qty' | 'priceMinor'>[],
  runningPromotions: readonly PromotionTerms[],
  voucher?: {code: string; valueMinor: number},
): OrderTotals {
  const subtotalMinor = lines.reduce(
    (sum, line) => sum + line.qty * line.priceMinor,
    0,
  );

  let promotionName: string | null = null;
  let promotionDiscountMinor = 0;
  for (const promotion of runningPromotions) {
    const discountMinor = calculateDiscount(subtotalMinor, promotion);
    if (discountMinor > promotionDiscountMinor) {
      promotionName = promotion.name;
      promotionDiscountMinor = discountMinor;
    }
  }

  const discountedMinor = subtotalMinor - promotionDiscountMinor;
  const voucherDiscountMinor = Math.min(
    voucher?.valueMinor ?? 0,
    discountedMinor,
  );
  return {
    subtotalMinor,
    promotionName,
    promotionDiscountMinor,
    voucherCode: voucher?.code ?? null,
    voucherDiscountMinor,
    totalMinor: discountedMinor - voucherDiscountMinor,
  };
}
