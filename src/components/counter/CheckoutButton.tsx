import {useState} from 'react';
import {nanoid} from '@reduxjs/toolkit';
import {countOf, routes} from '@hallkeep/contract';
import type {Order} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {toast} from '../../utils/feedback/toast';
import {formatOrderOutcome} from '../../utils/orders/formatOrderOutcome';
import {SheetButton} from '../common';
import {CheckoutSheet} from './CheckoutSheet';
import {useCart} from './useCart';

/** Mounted while the cart has items, so emptying the cart also closes the sheet. */
export function CheckoutButton() {
  const {money} = useWorkspace();
  const {orderBody, itemCount, totals, clearCart} = useCart();
  const recordSale = useWrite(routes.recordCounterSale);
  const placeOrder = useWrite(routes.placeOrder);
  // One key for both routes: after a lost reply, no button can record the cart twice.
  const [idempotencyKey] = useState(() => nanoid());

  function finishSale(order: Order) {
    clearCart();
    toast.done(formatOrderOutcome(order));
  }

  return (
    <SheetButton
      label={`Charge ${money(totals.totalMinor)} · ${countOf(itemCount, 'item')}`}>
      {close => (
        <CheckoutSheet
          onPay={paymentMethod =>
            recordSale({
              idempotencyKey,
              body: {...orderBody, paymentMethod},
            }).then(finishSale)
          }
          onPayLater={() =>
            placeOrder({idempotencyKey, body: orderBody}).then(finishSale)
          }
          onClose={close}
        />
      )}
    </SheetButton>
  );
}
