import {MAX_IMPORT_COLUMNS} from '@hallkeep/contract';
import type {ImportColumn} from '@hallkeep/contract';
import {HEADER_SEARCH_ROWS} from './readSheets';
import type {Cell, SheetRow} from './readSheets';
import {foldText, truncateText} from './text';

// `?` is kept because "In stock?" is a flag and "In stock" is a count.
const normalizeHeader = (header: string) =>
  foldText(header).replace(/[^\p{L}\p{N}?]/gu, '');

const toPattern = (synonym: string) =>
  new RegExp(`^${synonym.split('*').map(normalizeHeader).join('.*')}$`);

const removeBracketedSuffix = (header: string) =>
  header.replace(/[([（［].*/, '');

const countFilledCells = ({cells}: SheetRow) =>
  cells.filter(cell => cell !== '').length;

const looksLikeData = (cell: Cell) => /^\P{L}+$|@/u.test(String(cell));

/** Finds a sheet's header row, and maps its cells to the keys of `columns`. */
export class HeaderMatcher {
  private readonly patterns: {key: string; pattern: RegExp}[];

  constructor(columns: ImportColumn[]) {
    this.patterns = columns.flatMap(({key, label, synonyms}) =>
      [label, ...synonyms].map(synonym => ({key, pattern: toPattern(synonym)})),
    );
  }

  /** Returns a key or null for each cell. No key is returned twice. */
  matchKeys({cells}: SheetRow) {
    const headers = cells
      .slice(0, MAX_IMPORT_COLUMNS)
      .map(cell => truncateText(String(cell)));
    const keys = headers.map((): string | null => null);
    for (const spellings of [headers, headers.map(removeBracketedSuffix)]) {
      const names = spellings.map(normalizeHeader);
      for (const {key, pattern} of this.patterns) {
        const index = names.findIndex(
          (name, nameIndex) => !keys[nameIndex] && pattern.test(name),
        );
        if (index >= 0 && !keys.includes(key)) {
          keys[index] = key;
        }
      }
    }
    return keys;
  }

  /** Returns the row with the most known names, or else the first of the widest rows. */
  findHeader(rows: SheetRow[]) {
    const candidates = rows.slice(0, HEADER_SEARCH_ROWS);
    const maxWidth = Math.max(...candidates.map(countFilledCells));
    let best = {index: 0, score: 0};
    for (const [index, row] of candidates.entries()) {
      const width = countFilledCells(row);
      const matchCount = this.matchKeys(row).filter(Boolean).length;
      // A title or a data row can contain one known name by chance.
      const isPlausible =
        matchCount > 1 ||
        (width === maxWidth && !row.cells.some(looksLikeData));
      const score = (isPlausible ? matchCount * MAX_IMPORT_COLUMNS : 0) + width;
      if (score > best.score) {
        best = {index, score};
      }
    }
    return best;
  }
}
