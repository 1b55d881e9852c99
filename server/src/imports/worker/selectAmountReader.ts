import type {ImportRow} from './ImportRow';
import {splitNumber} from './parseNumber';
import {foldText} from './text';

const OUTGOING_CODE = /^(d|dr|db|dbit|debit|out|s|soll|af)\.?$/;
const OUTGOING_TYPE = /debit|withdrawal|outgoing|(paid|money) out/;
const INCOMING_TYPE =
  /^(c|cr|crdt|in|h|haben|bij)\.?$|[ck]redit|deposit|incoming|(paid|money) in/;

const getDirectionText = (row: ImportRow) =>
  foldText(String(row.getCell('direction') ?? ''));

function findDirection(row: ImportRow) {
  const text = getDirectionText(row);
  if (OUTGOING_CODE.test(text) || OUTGOING_TYPE.test(text)) {
    return 'out';
  }
  return INCOMING_TYPE.test(text) ? 'in' : undefined;
}

const hasNegativeAmount = (row: ImportRow) =>
  splitNumber(String(row.getCell('amount') ?? ''))?.sign === '-';

function readCreditOrDebit(row: ImportRow) {
  const creditMinor = row.getMoney('credit');
  const debitMinor = row.getMoney('debit');
  if (creditMinor && debitMinor) {
    row.rejectCell('credit', 'is in a row that also has money out.');
  }
  return debitMinor ? -Math.abs(debitMinor) : creditMinor;
}

/** A type such as "Direct debit" goes both ways, so only a code overrides the sign. */
function readSignedAmount(row: ImportRow) {
  const amountMinor = row.getMoney('amount');
  const isOutgoing = OUTGOING_CODE.test(getDirectionText(row));
  return amountMinor && isOutgoing ? -Math.abs(amountMinor) : amountMinor;
}

function readAmountWithDirection(row: ImportRow) {
  const amountMinor = row.getMoney('amount');
  if (!amountMinor) {
    return amountMinor;
  }
  const direction =
    findDirection(row) ??
    row.rejectCell('direction', 'does not say which way the money went.');
  return direction === 'out' ? -amountMinor : amountMinor;
}

/**
 * Chooses how to read a statement's amounts. The reader returns minor units that
 * are negative for money out, or undefined for a row with no amount.
 */
export function selectAmountReader(rows: ImportRow[]) {
  if (rows[0]?.hasColumn('credit')) {
    return readCreditOrDebit;
  }
  return rows.some(findDirection) && !rows.some(hasNegativeAmount)
    ? readAmountWithDirection
    : readSignedAmount;
}
