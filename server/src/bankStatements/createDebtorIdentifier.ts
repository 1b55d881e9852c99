import type {MatchReason} from '@hallkeep/contract';
import type {Credit, ExistingRecords} from '../imports/types';
import {MultiMap} from '../imports/worker/MultiMap';
import {splitTokens} from '../imports/worker/text';
import {buildDebtorIndexes} from './debtorIndexes';
import {KeyedPaymentIndex} from './KeyedPaymentIndex';
import {PhraseIndex} from './PhraseIndex';
import type {KeyedPayment, OpenInvoice} from './types';

const INVOICE_NUMBER = /\binv(?:oice)?(?: no| nr| number)? (\d+)/g;

export interface Ledger extends Pick<ExistingRecords, 'units' | 'people'> {
  openInvoices: OpenInvoice[];
  keyedPayments: KeyedPayment[];
}

export interface Identification {
  debtorId: string;
  reason: MatchReason;
  invoiceId?: string;
}

export function sumBalances(openInvoices: OpenInvoice[]) {
  const balances = new Map<string, number>();
  for (const {debtorId, outstandingMinor} of openInvoices) {
    balances.set(debtorId, (balances.get(debtorId) ?? 0) + outstandingMinor);
  }
  return balances;
}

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

/** Returns a function that finds a credit's debtor, unless none or several fit it. */
export function createDebtorIdentifier(ledger: Ledger) {
  const debtorIndexes = buildDebtorIndexes(ledger);
  const keyedPayments = new KeyedPaymentIndex(ledger.keyedPayments);
  const balances = sumBalances(ledger.openInvoices);

  const invoicesByNumber = new Map<number, Omit<Identification, 'reason'>>();
  const debtorIdsByOwedAmount = new MultiMap<number, string>();
  balances.forEach((balance, debtorId) =>
    debtorIdsByOwedAmount.add(balance, debtorId),
  );
  for (const {id, number, debtorId, outstandingMinor} of ledger.openInvoices) {
    invoicesByNumber.set(number, {debtorId, invoiceId: id});
    debtorIdsByOwedAmount.add(outstandingMinor, debtorId);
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

    for (const [, number] of tokens.join(' ').matchAll(INVOICE_NUMBER)) {
      const invoice = invoicesByNumber.get(Number(number));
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
