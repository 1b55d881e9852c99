import {parseBatch} from '../imports/batches';
import type {JsonBatch} from '../imports/batches';
import type {Credit, SerializedRecords} from '../imports/types';
import {createDebtorIdentifier, indexBalances} from './createDebtorIdentifier';
import type {Identification} from './createDebtorIdentifier';
import {KeyedPaymentIndex} from './KeyedPaymentIndex';
import {RecordedLineIndex} from './RecordedLineIndex';
import type {RecordedLine} from './RecordedLineIndex';
import {NO_MATCH} from './types';
import type {Debt, KeyedPayment, Match, OpenInvoice} from './types';

interface MatchRequest extends Pick<SerializedRecords, 'units' | 'people'> {
  debts: JsonBatch<Debt>;
  citedInvoices: OpenInvoice[];
  keyedPayments: KeyedPayment[];
  credits: Credit[];
  /** What other statements recorded on the days of `credits`. */
  recordedLines: RecordedLine[];
}

/** Proposes a match for each credit. Together, the matches overpay no debtor. */
export function matchCredits({
  credits,
  recordedLines,
  ...request
}: MatchRequest): (Credit & Match)[] {
  const ledger = {
    ...request,
    units: parseBatch(request.units),
    people: parseBatch(request.people),
    debts: parseBatch(request.debts),
  };
  const identifyDebtor = createDebtorIdentifier(ledger, credits);
  const keyedPayments = new KeyedPaymentIndex(ledger.keyedPayments);
  const balances = indexBalances(ledger.debts);
  const recorded = new RecordedLineIndex(recordedLines, credits);

  function matchCredit(credit: Credit, identification?: Identification): Match {
    if (recorded.isRecorded(credit)) {
      return {...NO_MATCH, status: 'duplicate'};
    }
    if (!identification) {
      return NO_MATCH;
    }
    const {debtorId} = identification;
    const original = recorded.claimRewordedLine(credit, identification);
    if (original) {
      return {
        ...NO_MATCH,
        debtorId: original.debtorId,
        reason: 'possibleDuplicate',
      };
    }
    const match: Match = {...NO_MATCH, ...identification, status: 'matched'};
    const payment = keyedPayments.claimPayment(debtorId, credit);
    if (payment) {
      return {...match, keyedIn: true, paymentIds: payment.paymentIds};
    }
    const remainingMinor = (balances.get(debtorId) ?? 0) - credit.amountMinor;
    if (remainingMinor < 0) {
      return identification.reason === 'amount'
        ? NO_MATCH
        : {...NO_MATCH, debtorId, reason: 'exceedsBalance'};
    }
    balances.set(debtorId, remainingMinor);
    return match;
  }

  // A guess by amount goes last, so it cannot use up a balance that a named credit pays.
  const getRank = (identification?: Identification) =>
    Number(identification?.reason === 'amount');
  return credits
    .map(credit => ({credit, identification: identifyDebtor(credit)}))
    .sort((a, b) => getRank(a.identification) - getRank(b.identification))
    .map(({credit, identification}) => ({
      ...credit,
      ...matchCredit(credit, identification),
    }));
}
