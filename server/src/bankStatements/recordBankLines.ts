import {allocatePayment} from '@hallkeep/contract';
import type {MatchReason} from '@hallkeep/contract';
import {recordPayments} from '../billing/recordPayments';
import type {NewPayment} from '../billing/recordPayments';
import {splitIntoBatches} from '../imports/batches';
import {runWithProgress} from '../imports/runWithProgress';
import {MultiMap} from '../imports/worker/MultiMap';
import {truncateText} from '../imports/worker/text';
import type {Write} from '../platform/scopes';
import {KeyedPaymentIndex} from './KeyedPaymentIndex';
import {
  loadKeyedPayments,
  loadRecordedLines,
  queryBankLines,
  saveBankLines,
  selectOpenInvoices,
} from './queries';
import {RecordedLineIndex} from './RecordedLineIndex';
import {NO_MATCH} from './types';
import type {LineValues, OpenInvoice} from './types';

const MAX_REFERENCE_LENGTH = 140;

/** A line's new values, and the payments to create for it. */
interface Settlement {
  line: LineValues;
  newPayments: NewPayment[];
}

const updateLine = (
  line: LineValues,
  changes: Partial<LineValues>,
): Settlement => ({
  line: {...line, ...changes},
  newPayments: [],
});

const unmatchLine = (line: LineValues, reason: MatchReason) =>
  updateLine(line, {...NO_MATCH, debtorId: line.debtorId, reason});

const isMatchedByUser = ({reason}: LineValues) =>
  reason === 'manual' || reason === 'separatePayment';

/** Pays the line's named invoice and then the oldest, and deducts that from `openInvoices`. */
function allocateLine(
  line: LineValues,
  openInvoices: OpenInvoice[],
): Settlement {
  const {allocations, remainderMinor} = allocatePayment(line.amountMinor, [
    ...openInvoices.filter(({id}) => id === line.invoiceId),
    ...openInvoices.filter(({id}) => id !== line.invoiceId),
  ]);
  if (remainderMinor > 0) {
    return unmatchLine(line, 'exceedsBalance');
  }
  for (const {invoiceId, amountMinor} of allocations) {
    openInvoices.find(({id}) => id === invoiceId)!.outstandingMinor -=
      amountMinor;
  }
  return {
    line: {...line, status: 'recorded'},
    newPayments: allocations.map(allocation => ({
      ...allocation,
      method: 'transfer',
      reference: truncateText(line.description, MAX_REFERENCE_LENGTH),
      paidAt: line.paidOn,
    })),
  };
}

/** Rechecks each match, since payments and other statements may have been recorded after it was made. */
async function settleLines(tx: Write, importId: string, lines: LineValues[]) {
  const debtorIds = lines.map(({debtorId}) => debtorId!);
  const openInvoices = MultiMap.groupBy(
    await selectOpenInvoices(tx, debtorIds).forNoKeyUpdate().execute(),
    ({debtorId}) => debtorId,
  );
  const keyedPayments = new KeyedPaymentIndex(
    await loadKeyedPayments(tx, lines),
  );
  const recorded = new RecordedLineIndex(
    await loadRecordedLines(tx, lines),
    await queryBankLines(tx)
      .select('fingerprint')
      .where('importId', '=', importId)
      .execute(),
  );

  return lines.map(line => {
    const debtorId = line.debtorId!;
    if (recorded.isRecorded(line)) {
      return updateLine(line, {...NO_MATCH, status: 'duplicate'});
    }
    if (!isMatchedByUser(line) && recorded.claimRewordedLine(line, line)) {
      return unmatchLine(line, 'possibleDuplicate');
    }
    const payment = keyedPayments.claimPayment(
      debtorId,
      line,
      ({paymentIds}) =>
        line.keyedIn
          ? paymentIds[0] === line.paymentIds[0]
          : line.reason !== 'separatePayment',
    );
    if (payment) {
      return updateLine(line, {
        status: 'recorded',
        keyedIn: true,
        paymentIds: payment.paymentIds,
      });
    }
    return line.keyedIn
      ? unmatchLine(line, 'paymentChanged')
      : allocateLine(line, [...openInvoices.get(debtorId)]);
  });
}

async function saveSettlements(tx: Write, settlements: Settlement[]) {
  const allPayments = settlements.flatMap(({newPayments}) => newPayments);
  const {payments} = await recordPayments(tx, allPayments);
  const paymentIds = payments
    .sort((a, b) => a.number - b.number)
    .map(({id}) => id);
  const lines = settlements.map(({line, newPayments}) =>
    line.keyedIn
      ? line
      : {...line, paymentIds: paymentIds.splice(0, newPayments.length)},
  );
  await saveBankLines(tx, lines);
}

/** Records a statement's matched lines. The caller holds the workspace lock. */
export async function recordBankLines(tx: Write, importId: string) {
  const lines = await queryBankLines(tx)
    .selectAll()
    .where(eb => eb.and({importId, status: 'matched'}))
    // Keyed-in lines claim their own payments before any other line can.
    .orderBy('keyedIn', 'desc')
    .orderBy('paidOn')
    .orderBy('row')
    .forNoKeyUpdate()
    .execute();
  if (lines.length === 0) {
    return;
  }
  const batches = splitIntoBatches(await settleLines(tx, importId, lines));
  const steps = batches.map(batch => () => saveSettlements(tx, batch));
  await runWithProgress(tx, importId, steps);
}
