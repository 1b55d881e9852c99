import {currencyDigits, isCurrency} from '@hallkeep/contract';
import type {DateOrder, DecimalMark, ImportColumnKey} from '@hallkeep/contract';
import type {ImportRequest} from '../types';
import {parseDate} from './parseDate';
import {splitNumber} from './parseNumber';
import type {Table} from './readTable';

// prettier-ignore
const KEYS_BY_TYPE = {
  date: ['date', 'dueDate', 'period', 'joinedAt', 'leftAt', 'startsOn'],
  money: ['price', 'amount', 'paid', 'outstanding', 'credit', 'debit'],
  count: ['stock', 'lowStockThreshold', 'points', 'pointsBalance'],
  area: ['areaSqm', 'areaSqft'],
} satisfies Record<string, ImportColumnKey[]>;

export interface InferredFormat<Format> {
  /** Undefined if neither the file nor the user has determined it. */
  format?: Format;
  /** Set if only the user can determine the format. */
  ambiguousCell?: {row: number; text: string};
}

function* iterateTextCells(
  {columns, rows}: Table,
  type: keyof typeof KEYS_BY_TYPE,
) {
  for (const key of KEYS_BY_TYPE[type]) {
    const index = columns.findIndex(column => column.key === key);
    for (const {number, cells} of index < 0 ? [] : rows) {
      const text = cells[index];
      if (text && typeof text === 'string') {
        yield {row: number, text};
      }
    }
  }
}

function resolveFormat<Format>(
  observedFormats: Set<Format>,
  ambiguousCell: InferredFormat<Format>['ambiguousCell'],
  chosenFormat: Format | null,
): InferredFormat<Format> {
  if (observedFormats.size === 1) {
    return {format: [...observedFormats][0]};
  }
  return ambiguousCell
    ? {ambiguousCell, format: chosenFormat ?? undefined}
    : {};
}

/** A date such as 31/03/2025 determines the order for the whole file. */
export function inferDateOrder(table: Table, request: ImportRequest) {
  const observedOrders = new Set<DateOrder>();
  let ambiguousCell;
  for (const cell of iterateTextCells(table, 'date')) {
    const dayFirst = parseDate(cell.text, 'dayFirst', request);
    const monthFirst = parseDate(cell.text, 'monthFirst', request);
    if (dayFirst === monthFirst) {
      continue;
    }
    if (dayFirst && monthFirst) {
      ambiguousCell ??= cell;
    } else {
      observedOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  }
  return resolveFormat(
    observedOrders,
    ambiguousCell,
    request.options.dateOrder,
  );
}

/** The last separator is the decimal mark, unless it repeats as in 1,234,567. */
function findDecimalMark(digits: string): DecimalMark | undefined {
  const [last, previous] = digits.match(/[.,]/g)?.reverse() ?? [];
  if (!last) {
    return undefined;
  }
  if (last === previous) {
    return last === '.' ? 'comma' : 'point';
  }
  return last === '.' ? 'point' : 'comma';
}

/** A number such as 82,5 determines the decimal mark for the whole file. */
export function inferDecimalMark(
  table: Table,
  {workspace, options}: ImportRequest,
) {
  const observedMarks = new Set<DecimalMark>();
  let ambiguousCell;
  let threeDecimalCell;
  for (const type of ['money', 'count', 'area'] as const) {
    for (const cell of iterateTextCells(table, type)) {
      const {digits = '', reading} = splitNumber(cell.text) ?? {};
      const mark = findDecimalMark(digits);
      if (reading?.kind === 'number' && mark) {
        observedMarks.add(mark);
      } else if (reading?.kind === 'ambiguous') {
        const canHaveThreeDecimals = {
          money: currencyDigits(workspace.currency) >= 3,
          // Tills export a stock of 18 as 18.000.
          count: mark === 'point',
          area: true,
        }[type];
        ambiguousCell ??= cell;
        threeDecimalCell ??= canHaveThreeDecimals ? cell : undefined;
      }
    }
  }
  const usesBothMarks = observedMarks.size > 1;
  return resolveFormat(
    observedMarks,
    usesBothMarks ? ambiguousCell : threeDecimalCell,
    options.decimalMark,
  );
}

/** Names the first money column whose header, such as "Price (EUR)", has another currency. */
export function describeForeignCurrency({columns}: Table, currency: string) {
  const column = columns.find(({key, header}) => {
    const code = /[([]([A-Z]{3})[)\]]/.exec(header)?.[1] ?? currency;
    const isMoney = KEYS_BY_TYPE.money.some(moneyKey => moneyKey === key);
    return isMoney && code !== currency && isCurrency(code);
  });
  return (
    column &&
    `The column “${column.header}” is not in ${currency}. Choose another column, or convert its amounts and rename it.`
  );
}
