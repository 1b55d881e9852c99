import {
  field,
  formatDay,
  formatInvoiceNumber,
  formatMoney,
  formatPeriod,
  getMonthPeriod,
  invoiceFields,
} from '@hallkeep/contract';
import type {ExistingRecords} from '../types';
import {RowError} from './errors';
import type {ImportRow} from './ImportRow';
import {MultiMap} from './MultiMap';
import {readEmail, readFullName} from './personCells';
import {planRows, skipRow} from './rowResults';
import type {Planner} from './rowResults';
import {joinParts, toComparisonKey, truncateText} from './text';
import {UnitIndex, readUnitText} from './UnitIndex';

const DEFAULT_FEE_TYPE = 'Arrears';
const LEDGER_MARK = /(?<![a-z])[cd]r(?![a-z])/i;
const CLOSED_STATUS =
  /^(paid|void(ed)?|cancell?ed|deleted|draft|written off)$/i;

function createDebtorFinder(existing: ExistingRecords) {
  const units = new UnitIndex(existing.units);
  const people = existing.people.filter(({archived}) => !archived);
  const peopleByName = MultiMap.groupBy(people, ({name}) =>
    toComparisonKey(name),
  );
  const peopleByEmail = MultiMap.groupBy(people, ({email}) => email);

  function findPerson(row: ImportRow) {
    const name = readFullName(row);
    const email = readEmail(row, 'email');
    const identifier =
      name ||
      email ||
      row.rejectMissing(row.hasColumn('unit') ? 'unit' : 'name');
    const candidates = [
      ...(name
        ? peopleByName.get(toComparisonKey(name))
        : peopleByEmail.get(identifier)),
    ];
    if (candidates.length === 0) {
      throw new RowError(
        `“${truncateText(identifier)}” was not found. Add or import them first.`,
      );
    }
    const matches =
      candidates.length > 1
        ? candidates.filter(person => person.email === email)
        : candidates;
    if (matches.length !== 1) {
      throw new RowError(
        `“${identifier}” fits several people. Give both the name and the e-mail address.`,
      );
    }
    return matches[0]!;
  }

  return function findDebtor(row: ImportRow) {
    const unitLabel = readUnitText(row);
    if (unitLabel) {
      const {id, label} = units.getActiveUnit(unitLabel);
      return {id, name: label, reference: {unitId: id}};
    }
    const {id, name} = findPerson(row);
    return {id, name, reference: {personId: id}};
  };
}

/** In a debtors' ledger, DR marks a debt and CR a credit: the reverse of a bank's signs. */
function readDebtMinor(row: ImportRow, key: 'amount' | 'outstanding') {
  const minor = row.getMoney(key);
  const hasLedgerMark = LEDGER_MARK.test(row.getText(key) ?? '');
  return row.validate(
    key,
    field.price,
    minor && hasLedgerMark ? -minor : minor,
  );
}

function readOutstandingMinor(row: ImportRow) {
  const amountMinor = readDebtMinor(row, 'amount');
  const outstandingMinor = readDebtMinor(row, 'outstanding');
  if (amountMinor === undefined) {
    return outstandingMinor ?? row.rejectMissing('amount');
  }
  if (row.hasColumn('outstanding')) {
    // Accounting formats show zero as a dash or an empty cell.
    return (outstandingMinor ?? 0) <= amountMinor
      ? (outstandingMinor ?? 0)
      : row.rejectCell('outstanding', 'is more than the amount.');
  }
  const paidMinor =
    row.validate('paid', field.price, row.getMoney('paid')) ?? 0;
  return paidMinor <= amountMinor
    ? amountMinor - paidMinor
    : row.rejectCell('paid', 'is more than the amount.');
}

const getChargeKey = (debtorId: string, period: string, feeType: string) =>
  [debtorId, period, toComparisonKey(feeType)].join('\t');

export const planInvoices: Planner = (rows, {existing, changes, workspace}) => {
  const findDebtor = createDebtorFinder(existing);
  const unmatchedInvoices = MultiMap.groupBy(
    existing.invoices,
    ({debtorId, period, feeType}) => getChargeKey(debtorId, period, feeType),
  );
  const feeTypeSpellings = new Map<string, string>();

  /** Returns the file's first spelling of the fee type. */
  function readFeeType(row: ImportRow) {
    const text = row.getText('feeType')?.normalize('NFKC').replace(/\.$/, '');
    const feeType =
      row.validate('feeType', invoiceFields.feeType, text) ?? DEFAULT_FEE_TYPE;
    const key = toComparisonKey(feeType);
    const spelling = feeTypeSpellings.get(key) ?? feeType;
    feeTypeSpellings.set(key, spelling);
    return spelling;
  }

  return planRows(rows, row => {
    const status = row.getText('status') ?? '';
    if (CLOSED_STATUS.test(status)) {
      return skipRow(`Its status is “${status}”.`);
    }
    const amountMinor = readOutstandingMinor(row);
    if (amountMinor === 0) {
      return skipRow('Nothing is owed.');
    }
    const debtor = findDebtor(row);
    const dueDate = row.getDay('dueDate') ?? row.rejectMissing('dueDate');
    const period = row.getPeriod('period') ?? getMonthPeriod(dueDate);
    const feeType = readFeeType(row);

    const chargeKey = getChargeKey(debtor.id, period, feeType);
    const sameInvoice = unmatchedInvoices.takeFirst(
      chargeKey,
      invoice => invoice.amountMinor === amountMinor,
    );
    if (sameInvoice) {
      return skipRow(
        `Already here as ${formatInvoiceNumber(sameInvoice.number)}.`,
      );
    }
    const [conflict] = unmatchedInvoices.get(chargeKey);
    if (conflict) {
      throw new RowError(
        `${formatInvoiceNumber(conflict.number)} already bills ${debtor.name} ${formatMoney(conflict.amountMinor, workspace.currency)} for this period and fee type.`,
      );
    }
    changes.invoices.push({
      ...debtor.reference,
      period,
      feeType,
      amountMinor,
      dueDate,
    });
    return {
      outcome: 'create',
      describe: () => ({
        title: debtor.name,
        detail: joinParts([
          formatPeriod(period),
          feeType,
          `due ${formatDay(dueDate)}`,
        ]),
        amountMinor,
      }),
    };
  });
};
