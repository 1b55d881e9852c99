import {daysBetween} from '@hallkeep/contract';
import type {Credit} from '../imports/types';
import {MultiMap} from '../imports/worker/MultiMap';
import type {KeyedPayment} from './types';

/** The largest gap between a keyed-in payment's date and its credit's. */
export const MAX_CLEARING_DAYS = 5;

const getKey = (debtorId: string, amountMinor: number) =>
  `${debtorId} ${amountMinor}`;

/** The keyed-in payments that no credit has claimed yet. */
export class KeyedPaymentIndex {
  private readonly payments: MultiMap<string, KeyedPayment>;

  constructor(payments: KeyedPayment[]) {
    this.payments = MultiMap.groupBy(payments, ({debtorId, amountMinor}) =>
      getKey(debtorId, amountMinor),
    );
  }

  /** Lists the debtor's payments that could be `credit`, closest date first. */
  findCandidates(debtorId: string, credit: Credit) {
    const getGap = ({paidOn}: KeyedPayment) =>
      Math.abs(daysBetween(paidOn, credit.paidOn));
    return [...this.payments.get(getKey(debtorId, credit.amountMinor))]
      .filter(payment => getGap(payment) <= MAX_CLEARING_DAYS)
      .sort((a, b) => getGap(a) - getGap(b));
  }

  /** Removes and returns the first candidate that satisfies `predicate`. */
  claimPayment(
    debtorId: string,
    credit: Credit,
    predicate: (payment: KeyedPayment) => boolean = () => true,
  ) {
    const payment = this.findCandidates(debtorId, credit).find(predicate);
    if (payment) {
      this.payments.get(getKey(debtorId, credit.amountMinor)).delete(payment);
    }
    return payment;
  }
}
