import {dayIn, isDay, isInstant, shiftDay} from '@hallkeep/contract';
import type {DateOrder} from '@hallkeep/contract';
import type {ImportRequest} from '../types';
import {foldText, splitTokens} from './text';

type DateContext = Pick<ImportRequest, 'today' | 'workspace'>;

const MAX_DATE_LENGTH = 60;
const EXCEL_EPOCH = '1899-12-30';
const EXCEL_SERIAL = /^[1-6]\d{4}(\.\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)?$/;
const TIME_SUFFIX = /[T\s,]+\d{1,2}:\d\d.*$/;
const IGNORED_TOKEN =
  /^(st|nd|rd|th|er|of|de|at|年|月|日|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
const MONTH_LOCALES = ['en', 'de', 'es', 'fr', 'id', 'it', 'ms', 'nl', 'pt'];

const monthNames = MONTH_LOCALES.flatMap(locale => {
  const {format} = new Intl.DateTimeFormat(locale, {
    month: 'long',
    timeZone: 'UTC',
  });
  return Array.from({length: 12}, (_, index) => ({
    name: foldText(format(Date.UTC(2000, index))),
    month: String(index + 1),
  }));
});

const isWord = (token: string) => /^\D/.test(token);

/** Accepts a month's name or its first three or more letters. */
const findMonth = (word: string) =>
  monthNames.find(({name}) => word.length >= 3 && name.startsWith(word))
    ?.month ?? '';

const splitDate = (text: string) =>
  text.length > MAX_DATE_LENGTH
    ? []
    : splitTokens(
        text.replace(TIME_SUFFIX, '').replace(COMPACT_DATE, '$1-$2-$3'),
      ).filter(token => !IGNORED_TOKEN.test(token));

/** A two-digit year is at most five years ahead of `today`. */
function expandYear(year: string, today: string) {
  if (year.length !== 2) {
    return year;
  }
  return Number(year) <= Number(today.slice(2, 4)) + 5
    ? `20${year}`
    : `19${year}`;
}

function buildDay(
  [year = '', month = '', day = '']: (string | undefined)[],
  today: string,
) {
  const text = `${expandYear(year, today)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : undefined;
}

/** Returns `YYYY-MM-DD`. `order` applies only to an all-numeric date that ends in its year. */
export function parseDate(
  text: string,
  order: DateOrder,
  {today, workspace}: DateContext,
) {
  if (isDay(text)) {
    return text;
  }
  if (isInstant(text)) {
    return dayIn(text, workspace.timeZone);
  }
  if (EXCEL_SERIAL.test(text)) {
    return shiftDay(EXCEL_EPOCH, Math.floor(Number(text)));
  }
  const tokens = splitDate(text);
  if (tokens.length !== 3) {
    return undefined;
  }
  const monthName = tokens.find(isWord);
  const [first, second, third] = tokens.filter(token => !isWord(token));
  const isYearFirst = first?.length === 4;
  if (monthName) {
    const month = findMonth(monthName);
    return buildDay(
      isYearFirst ? [first, month, second] : [second, month, first],
      today,
    );
  }
  if (isYearFirst) {
    return buildDay(tokens, today);
  }
  return buildDay(
    order === 'dayFirst' ? [third, second, first] : [third, first, second],
    today,
  );
}

/** Parses a year, or a month with its year, to `YYYY` or `YYYY-MM`. */
export function parsePeriod(text: string, today: string) {
  const [first = '', second, ...rest] = splitDate(text);
  if (second === undefined) {
    return isDay(`${first}-01-01`) ? first : undefined;
  }
  const [year, month] = first.length === 4 ? [first, second] : [second, first];
  // In "04/05" either part could be the month.
  if (rest.length > 0 || (year.length !== 4 && !isWord(month))) {
    return undefined;
  }
  const monthNumber = isWord(month) ? findMonth(month) : month;
  return buildDay([year, monthNumber, '1'], today)?.slice(0, 7);
}
