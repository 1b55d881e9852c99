import {importColumns} from '@hallkeep/contract';
import type {
  ExportableList,
  ImportColumn,
  ImportColumnKey,
  ImportKind,
  ReplyOf,
  exportableLists,
} from '@hallkeep/contract';
import type {CsvColumn} from '../columns';
import type {UnitRow} from './unitRows';

export type ListRow<List extends ExportableList> = List extends 'units'
  ? UnitRow
  : ReplyOf<(typeof exportableLists)[List]>['items'][number];

export type ListColumns<Lists extends ExportableList> = {
  [List in Lists]: CsvColumn<ListRow<List>>[];
};

/** The header under which an import of `kind` reads the column `key`. */
export function getImportHeader(kind: ImportKind, key: ImportColumnKey) {
  const columns: ImportColumn[] = importColumns[kind];
  return columns.find(column => column.key === key)!.label;
}
