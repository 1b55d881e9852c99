import type {Credit} from '../imports/types';
import {MultiMap} from '../imports/worker/MultiMap';
import {createDebtorIdentifier, sumBalances} from './createDebtorIdentifier';
import type {Identification, Ledger} from './createDebtorIdentifier';
import {KeyedPaymentIndex} from './KeyedPaymentIndex';
import {NO_MATCH} from './types';
import type {LineValues, Match} from './types';

type RecordedLine = Pick<
  LineValues,
  'fingerprint' | 'paidOn' | 'amountMinor' | 'debtorId'
>;

interface MatchRequest extends Ledger {
  credits: Credit[];
  /** What other statements recorded on the days of `credits`. */
  recordedLines: RecordedLine[];
}

const getTransferKey = ({paidOn, amountMinor, debtorId}: RecordedLine) =>
  `${paidOn} ${amountMinor} ${debtorId}`;

const collectFingerprints = (lines: {fingerprint: string}[]) =>
  new Set(lines.map(({fingerprint}) => fingerprint));

/** Proposes a match for each credit. Together, the matches overpay no debtor. */
export function matchCredits({
  credits,
  recordedLines,
  ...ledger
}: MatchRequest): (Credit & Match)[] {
  const identifyDebtor = createDebtorIdentifier(ledger);
  const keyedPayments = new KeyedPaymentIndex(ledger.keyedPayments);
  const balances = sumBalances(ledger.openInvoices);
  const recordedFingerprints = collectFingerprints(recordedLines);
  const creditFingerprints = collectFingerprints(credits);
  // A bank can reword a line between downloads, which changes its fingerprint.
  const absentLines = MultiMap.groupBy(
    recordedLines.filter(line => !creditFingerprints.has(line.fingerprint)),
    getTransferKey,
  );

  function matchCredit(credit: Credit, identification?: Identification): Match {
    if (recordedFingerprints.has(credit.fingerprint)) {
      return {...NO_MATCH, status: 'duplicate'};
    }
    if (!identification) {
      return NO_MATCH;
    }
    const {debtorId} = identification;
    if (absentLines.takeFirst(getTransferKey({...credit, debtorId}))) {
      return {...NO_MATCH, debtorId, reason: 'possibleDuplicate'};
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
