import type {MatchReason} from '@hallkeep/contract';
import type {Credit, ExistingRecords} from '../imports/types';
import {MultiMap} from '../imports/worker/MultiMap';
import {splitTokens} from '../imports/worker/text';
import {buildDebtorIndexes} from './debtorIndexes';
import {findInvoiceNumbers} from './invoiceNumbers';
import {KeyedPaymentIndex} from './KeyedPaymentIndex';
import {PhraseIndex} from './PhraseIndex';
import type {Debt, KeyedPayment, OpenInvoice} from './types';

export interface Ledger extends Pick<ExistingRecords, 'units' | 'people'> {
  debts: Debt[];
  /** The open invoices whose numbers occur in the statement. */
  citedInvoices: OpenInvoice[];
  keyedPayments: KeyedPayment[];
}

export interface Identification {
  debtorId: string;
  reason: MatchReason;
  invoiceId?: string;
}

export const indexBalances = (debts: Debt[]) =>
  new Map(debts.map(({debtorId, balanceMinor}) => [debtorId, balanceMinor]));

/** Returns the id that satisfies `predicate`, if exactly one does. */
function findOnly(ids: Iterable<string>, predicate: (id: string) => boolean) {
  let onlyId: string | undefined;
  for (const id of ids) {
    if (predicate(id)) {
      if (onlyId) {
        return undefined;
      }
      onlyId = id;
    }
  }
  return onlyId;
}

/** Returns a function that finds the debtor of one of `credits`, unless none or several fit it. */
export function createDebtorIdentifier(ledger: Ledger, credits: Credit[]) {
  const debtorIndexes = buildDebtorIndexes(ledger, credits);
  const keyedPayments = new KeyedPaymentIndex(ledger.keyedPayments);
  const balances = indexBalances(ledger.debts);

  const invoicesByNumber = new Map<number, Omit<Identification, 'reason'>>();
  for (const {id, number, debtorId} of ledger.citedInvoices) {
    invoicesByNumber.set(number, {debtorId, invoiceId: id});
  }
  const debtorIdsByOwedAmount = new MultiMap<number, string>();
  for (const {debtorId, balanceMinor, outstandingAmounts} of ledger.debts) {
    for (const amountMinor of [balanceMinor, ...outstandingAmounts]) {
      debtorIdsByOwedAmount.add(amountMinor, debtorId);
    }
  }

  const references = new PhraseIndex();
  const debtorIdsByPaidAmount = new MultiMap<number, string>();
  for (const payment of ledger.keyedPayments) {
    const {debtorId} = payment;
    references.add(splitTokens(payment.reference ?? ''), debtorId);
    debtorIdsByPaidAmount.add(payment.amountMinor, debtorId);
    for (const number of payment.invoiceNumbers) {
      invoicesByNumber.set(number, {debtorId, ...invoicesByNumber.get(number)});
    }
  }

  return function identifyDebtor(credit: Credit): Identification | undefined {
    const tokens = splitTokens(credit.description);
    const exactDebtorIds = debtorIdsByOwedAmount.get(credit.amountMinor);
    const hasKeyedPayment = (id: string) =>
      keyedPayments.findCandidates(id, credit).length > 0;
    const fitsExactly = (id: string) =>
      exactDebtorIds.has(id) || hasKeyedPayment(id);

    for (const number of findInvoiceNumbers(tokens)) {
      const invoice = invoicesByNumber.get(number);
      if (invoice) {
        return {...invoice, reason: 'invoiceNumber'};
      }
    }
    for (const [reason, index] of debtorIndexes) {
      const ids = index.search(tokens);
      if (ids.length > 0) {
        const debtorId =
          ids.length === 1
            ? ids[0]
            : (findOnly(ids, fitsExactly) ??
              findOnly(ids, id => balances.has(id)));
        return debtorId ? {debtorId, reason} : undefined;
      }
    }
    const referencedId = findOnly(references.search(tokens), hasKeyedPayment);
    if (referencedId) {
      return {debtorId: referencedId, reason: 'reference'};
    }
    if (exactDebtorIds.size > 1) {
      return undefined;
    }
    const payerIds = debtorIdsByPaidAmount.get(credit.amountMinor);
    const debtorId = findOnly(
      new Set([...exactDebtorIds, ...payerIds]),
      fitsExactly,
    );
    return debtorId ? {debtorId, reason: 'amount'} : undefined;
  };
}
