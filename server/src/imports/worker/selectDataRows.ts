import type {ImportKind} from '@hallkeep/contract';
import type {SheetRow} from './readSheets';
import type {Table} from './readTable';
import {skipRow} from './rowResults';
import type {RowOutcome, RowResult} from './rowResults';

const TOTAL_LABEL =
  /^((grand |sub[ -]?)?totals?|summe|gesamt|jumlah)( (area|units|members|customers|amount|due|outstanding))?\s*([:(].*)?$/i;
const PRINT_FOOTER =
  /^(page \d+( of \d+)?$|(printed|generated|exported|prepared) (on|by|at)\b)/i;

const serializeRow = ({cells}: SheetRow) => cells.join('\t').trimEnd();

/** A record that is named "Total" also has other text, such as its status. */
function isTotalsRow({cells}: SheetRow) {
  const [label = '', ...values] = cells.map(String).filter(Boolean);
  return (
    TOTAL_LABEL.test(label) && values.every(value => /\d|^\P{L}+$/u.test(value))
  );
}

/** Separates the rows to import from totals, repeats and malformed rows. */
export function selectDataRows({header, rows}: Table, kind: ImportKind) {
  const rowNumberByContent = new Map([[serializeRow(header), header.number]]);

  function findExclusion(row: SheetRow): RowOutcome | undefined {
    if (isTotalsRow(row)) {
      return skipRow('A row of totals.');
    }
    if (PRINT_FOOTER.test(serializeRow(row).trimStart())) {
      return skipRow('A page footer.');
    }
    if (row.cells.slice(header.cells.length).some(cell => cell !== '')) {
      return {
        outcome: 'error',
        message:
          'There are more cells than column names. Put quotation marks around any value that contains the separator.',
      };
    }
    const content = serializeRow(row);
    if (rowNumberByContent.has(content)) {
      return skipRow(`Repeats row ${rowNumberByContent.get(content)}.`);
    }
    // Identical lines of a statement are separate transfers.
    if (kind !== 'bank-statement') {
      rowNumberByContent.set(content, row.number);
    }
    return undefined;
  }

  const dataRows: SheetRow[] = [];
  const exclusions: RowResult[] = [];
  for (const row of rows) {
    const exclusion = findExclusion(row);
    if (exclusion) {
      exclusions.push({row: row.number, ...exclusion});
    } else {
      dataRows.push(row);
    }
  }
  return {dataRows, exclusions};
}
