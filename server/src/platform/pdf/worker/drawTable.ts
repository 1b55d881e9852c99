import {palette} from '@hallkeep/contract';
import type {PdfTable} from '../types';
import type {FontSet, TextStyle} from './FontSet';
import {COLUMN_GAP, CONTENT_WIDTH, textStyles} from './PageFlow';
import type {PageFlow} from './PageFlow';

const ROW_PADDING = 4;
// The header and a first row of up to four lines.
const MIN_TABLE_HEIGHT = 90;

/** Narrow columns get their full width, so that only long text wraps. */
function getColumnWidths(fonts: FontSet, rows: string[][], count: number) {
  const columns = Array.from({length: count}, (_, index) => ({
    width: rows
      .map(row => fonts.measureWidth(row[index] ?? '', textStyles.strong))
      .reduce((widest, width) => Math.max(widest, Math.ceil(width)), 0),
  }));
  let remainingWidth = CONTENT_WIDTH - COLUMN_GAP * (count - 1);
  const narrowestFirst = columns.toSorted((a, b) => a.width - b.width);
  narrowestFirst.forEach((column, index) => {
    column.width = Math.min(column.width, remainingWidth / (count - index));
    remainingWidth -= column.width;
  });
  return columns.map(({width}) => width + remainingWidth / count);
}

export function drawTable(flow: PageFlow, {columns, rows, totalRow}: PdfTable) {
  const headings = columns.map(({heading}) => heading);
  const widths = getColumnWidths(
    flow.fonts,
    [headings, ...rows, totalRow ?? []],
    columns.length,
  );

  function drawRow(row: string[], style: TextStyle, ruleColor: string) {
    const cells = columns.map(({align}, index) => ({
      text: row[index] ?? '',
      width: widths[index]!,
      style,
      align,
    }));
    flow.drawRow(cells, ROW_PADDING);
    flow.drawRule(ruleColor);
  }

  const drawStrongRow = (row: string[]) =>
    drawRow(row, textStyles.strong, palette.lavender.DEFAULT);

  flow.ensureSpace(MIN_TABLE_HEIGHT);
  drawStrongRow(headings);
  flow.onPageAdded = () => drawStrongRow(headings);
  rows.forEach(row => drawRow(row, textStyles.body, palette.line));
  if (totalRow) {
    drawStrongRow(totalRow);
  }
  flow.onPageAdded = undefined;
}
