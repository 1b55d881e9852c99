import {v7 as generateId} from 'uuid';
import {field, formatDay} from '@hallkeep/contract';
import {sha256} from '../../platform/secrets';
import {getCurrencyUnits} from './parseNumber';
import {planRows, skipRow} from './rowResults';
import type {Planner} from './rowResults';
import {selectAmountReader} from './selectAmountReader';
import {foldText, joinParts, splitTokens, truncateText} from './text';

const MAX_DESCRIPTION_LENGTH = 500;
const DESCRIPTION_KEYS = ['payer', 'description', 'reference'] as const;
const INCOMPLETE_STATUS =
  /^(pending|failed|declined|denied|rejected|reverted|reversed|cancell?ed)$/i;
const BALANCE_LABEL =
  /^((opening|closing|beginning|ending|previous) balance|balance ([bc]\/?f|(brought|carried) forward))$/i;

export const planCredits: Planner = (rows, {changes, workspace, today}) => {
  const currencyUnits = getCurrencyUnits(workspace.currency);
  const readSignedMinor = selectAmountReader(rows);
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
    const status = row.getText('status') ?? '';
    if (INCOMPLETE_STATUS.test(status)) {
      return skipRow(`Its status is “${status}”.`);
    }
    if (BALANCE_LABEL.test(row.getText('description') ?? '')) {
      return skipRow('A balance, not a transfer.');
    }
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
