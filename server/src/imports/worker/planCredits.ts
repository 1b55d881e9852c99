import {v7 as generateId} from 'uuid';
import {field, formatDay} from '@hallkeep/contract';
import {sha256} from '../../platform/secrets';
import type {ImportRow} from './ImportRow';
import {getCurrencyUnits} from './parseNumber';
import {planRows, skipRow} from './rowResults';
import type {Planner} from './rowResults';
import {foldText, joinParts, splitTokens, truncateText} from './text';

const MAX_DESCRIPTION_LENGTH = 500;
const DESCRIPTION_KEYS = ['payer', 'description', 'reference'] as const;
const OUTGOING_DIRECTION =
  /^(d|dr|db|dbit|out|s|soll|af)\.?$|debit|withdrawal|outgoing/;

/** Returns a negative amount for money out, and undefined for a row with no amount. */
function readSignedMinor(row: ImportRow) {
  if (row.hasColumn('credit')) {
    const creditMinor = row.getMoney('credit');
    const debitMinor = row.getMoney('debit');
    if (creditMinor && debitMinor) {
      row.rejectCell('credit', 'is in a row that also has money out.');
    }
    return debitMinor ? -Math.abs(debitMinor) : creditMinor;
  }
  const amountMinor = row.getMoney('amount');
  const isOutgoing = OUTGOING_DIRECTION.test(
    foldText(row.getText('direction') ?? ''),
  );
  return amountMinor && isOutgoing ? -Math.abs(amountMinor) : amountMinor;
}

export const planCredits: Planner = (rows, {changes, workspace, today}) => {
  const currencyUnits = getCurrencyUnits(workspace.currency);
  const occurrenceCounts = new Map<string, number>();

  /** Identical lines are numbered, so each has the same fingerprint in an overlapping statement. */
  function buildFingerprint(
    paidOn: string,
    amountMinor: number,
    description: string,
  ) {
    const content = `${paidOn} ${amountMinor} ${splitTokens(description).join('')}`;
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);
    return sha256(`${content} ${occurrence}`).toString('base64url');
  }

  return planRows(rows, row => {
    const amountMinor = readSignedMinor(row);
    if (!amountMinor) {
      return skipRow('There is no amount in this row.');
    }
    if (amountMinor < 0) {
      return skipRow();
    }
    row.validate('amount', field.amount, amountMinor);
    const currency = row.getText('currency');
    if (currency && !currencyUnits.includes(foldText(currency))) {
      row.rejectCell('currency', `is not ${workspace.currency}.`);
    }
    const paidOn = row.getDay('date') ?? row.rejectMissing('date');
    if (paidOn > today) {
      row.rejectCell('date', 'is in the future.');
    }
    const description = truncateText(
      joinParts(DESCRIPTION_KEYS.map(key => row.getText(key))) || 'Credit',
      MAX_DESCRIPTION_LENGTH,
    );
    changes.credits.push({
      id: generateId(),
      row: row.number,
      fingerprint: buildFingerprint(paidOn, amountMinor, description),
      paidOn,
      description,
      amountMinor,
    });
    return {
      outcome: 'create',
      describe: () => ({
        title: description,
        detail: formatDay(paidOn),
        amountMinor,
      }),
    };
  });
};
