import {ValidationError} from 'yup';
import type {Schema} from 'yup';
import {currencyDigits, getMonthPeriod, toMinor} from '@hallkeep/contract';
import type {DateOrder, DecimalMark, ImportColumnKey} from '@hallkeep/contract';
import type {ImportRequest} from '../types';
import {RowError} from './errors';
import {parseDate, parsePeriod} from './parseDate';
import {parseNumber} from './parseNumber';
import type {Cell, SheetRow} from './readSheets';
import {splitTokens, truncateText} from './text';

const PLACEHOLDER = /^([-–—]*|n\/a)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;

const FLAG_WORDS = {
  yes: ['yes', 'y', 'true', '1', 'x', 'ja', 'wahr'],
  no: ['no', 'n', 'false', '0', 'nein', 'falsch'],
};

/** What the rows of one file share. */
export interface RowFormat extends Pick<ImportRequest, 'today' | 'workspace'> {
  columnIndexes: Map<string | null, number>;
  columnLabels: Map<ImportColumnKey, string>;
  currencyUnits: string[];
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/**
 * Reads a row's cells by column key. Each getter returns undefined for an empty
 * cell or an absent column, and throws a `RowError` for an invalid value.
 */
export class ImportRow {
  readonly number: number;
  private readonly cells: Cell[];

  constructor(
    {number, cells}: SheetRow,
    private readonly format: RowFormat,
  ) {
    this.number = number;
    this.cells = cells;
  }

  hasColumn(key: ImportColumnKey) {
    return this.format.columnIndexes.has(key);
  }

  /** Never throws. */
  getCell(key: ImportColumnKey) {
    const index = this.format.columnIndexes.get(key);
    const cell = index === undefined ? undefined : this.cells[index];
    return typeof cell === 'string' && PLACEHOLDER.test(cell)
      ? undefined
      : cell;
  }

  /** Throws "<column> “<value>” <predicate>". */
  rejectCell(key: ImportColumnKey, predicate: string): never {
    const label = this.format.columnLabels.get(key);
    const cell = this.getCell(key);
    const subject =
      cell === undefined ? label : `${label} “${truncateText(String(cell))}”`;
    throw new RowError(`${subject} ${predicate}`);
  }

  rejectMissing(key: ImportColumnKey): never {
    return this.rejectCell(key, 'is missing.');
  }

  /** Checks a defined `value` against the rule that the API applies to its field. */
  validate<Value>(key: ImportColumnKey, schema: Schema, value: Value): Value {
    try {
      return value === undefined
        ? value
        : schema.validateSync(value, {disableStackTrace: true});
    } catch (error) {
      if (ValidationError.isError(error)) {
        this.rejectCell(key, `cannot be used. ${error.message}`);
      }
      throw error;
    }
  }

  getText(key: ImportColumnKey) {
    const text = this.getCell(key)?.toString();
    if (text && SPREADSHEET_ERROR.test(text)) {
      this.rejectCell(key, 'is a spreadsheet error.');
    }
    return text;
  }

  private parseCell(
    key: ImportColumnKey,
    allowedUnits: string[],
    noun: string,
  ) {
    const cell = this.getCell(key);
    if (typeof cell !== 'string') {
      return cell;
    }
    return (
      parseNumber(cell, allowedUnits, this.format.decimalMark) ??
      this.rejectCell(key, `is not ${noun}.`)
    );
  }

  getNumber(key: ImportColumnKey, allowedUnits: string[] = []) {
    return this.parseCell(key, allowedUnits, 'a number');
  }

  /** Returns signed minor units. */
  getMoney(key: ImportColumnKey) {
    const {
      workspace: {currency},
      currencyUnits,
    } = this.format;
    const amount = this.parseCell(
      key,
      currencyUnits,
      `an amount in ${currency}`,
    );
    if (amount === undefined) {
      return undefined;
    }
    if (Number(amount.toFixed(currencyDigits(currency))) !== amount) {
      this.rejectCell(key, `has too many decimals for ${currency}.`);
    }
    return toMinor(amount, currency);
  }

  private parseDay(text: string) {
    const {format} = this;
    // Without a `dateOrder`, no date in the file has two different readings.
    return format.dateOrder
      ? parseDate(text, format.dateOrder, format)
      : (parseDate(text, 'dayFirst', format) ??
          parseDate(text, 'monthFirst', format));
  }

  getDay(key: ImportColumnKey) {
    const text = this.getText(key);
    return (
      text &&
      (this.parseDay(text) ?? this.rejectCell(key, 'is not a real date.'))
    );
  }

  getPeriod(key: ImportColumnKey) {
    const text = this.getText(key);
    if (!text) {
      return undefined;
    }
    const periodOrDay =
      parsePeriod(text, this.format.today) ?? this.parseDay(text);
    return getMonthPeriod(
      periodOrDay ?? this.rejectCell(key, 'is not a month or a year.'),
    );
  }

  /** `wordsByChoice` lists the lower-case spellings of each choice. */
  getChoice<Choice extends string>(
    key: ImportColumnKey,
    wordsByChoice: Record<Choice, string[]>,
  ) {
    const text = this.getText(key);
    if (!text) {
      return undefined;
    }
    const words = splitTokens(text).join(' ');
    const choices = Object.keys(wordsByChoice) as Choice[];
    return (
      choices.find(choice => wordsByChoice[choice].includes(words)) ??
      this.rejectCell(key, `is not one of: ${choices.join(', ')}.`)
    );
  }

  getFlag(key: ImportColumnKey) {
    const choice = this.getChoice(key, FLAG_WORDS);
    return choice && choice === 'yes';
  }
}
