import {View} from 'react-native';
import type {OrderTotals} from '@hallkeep/contract';
import {AmountRow} from './AmountRow';

export function OrderTotalsSection({totals}: {totals: OrderTotals}) {
  return (
    <View className="gap-2 border-t border-line pt-3">
      {totals.subtotalMinor !== totals.totalMinor && (
        <AmountRow label="Subtotal" amountMinor={totals.subtotalMinor} />
      )}
      {!!totals.promotionName && (
        <AmountRow
          label={totals.promotionName}
          amountMinor={-totals.promotionDiscountMinor}
        />
      )}
      {totals.voucherDiscountMinor > 0 && (
        <AmountRow
          label={`Voucher ${totals.voucherCode}`}
          amountMinor={-totals.voucherDiscountMinor}
        />
      )}
      <AmountRow isTotal label="Total" amountMinor={totals.totalMinor} />
    </View>
  );
}
