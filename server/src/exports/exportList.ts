import {Readable} from 'node:stream';
import {
  can,
  exportableListNames,
  exportableLists,
  getListFileName,
  isNestedList,
} from '@hallkeep/contract';
import type {ExportableList, Page, Unit} from '@hallkeep/contract';
import {invalidField, notFound, notPermitted} from '../platform/AppError';
import type {Handler} from '../platform/http/handle';
import {attachment} from '../platform/http/rawReply';
import {validated} from '../platform/http/readInput';
import {createCsvFormatter} from './columns';
import {UTF8_BOM} from './csv';
import {iteratePages} from './iteratePages';
import {allColumns} from './lists/allColumns';
import {expandUnitRows} from './lists/unitRows';
import {logExport} from './logExport';
import type {ExportScope} from './logExport';

/** A list's filters, and for a nested list the id of its parent record. */
type ListQuery = {id?: string};

/** Yields one chunk for each page that the list's own handler returns. */
export async function* generateListCsv(
  scope: ExportScope,
  handlers: Handler[],
  list: ExportableList,
  {id, ...filters}: ListQuery = {},
) {
  const handler = handlers.find(({route}) => route === exportableLists[list])!;
  await handler.beforeAnswer?.(scope);
  const csv = createCsvFormatter<unknown>(allColumns[list], scope.workspace);
  const pages = iteratePages(
    page =>
      handler.answer(scope, {id, query: {...filters, ...page}}) as Promise<
        Page<unknown>
      >,
  );

  let prefix = UTF8_BOM + csv.headerLine;
  for await (const items of pages) {
    const rows =
      list === 'units' ? await expandUnitRows(scope, items as Unit[]) : items;
    yield prefix + csv.formatRows(rows);
    prefix = '';
  }
}

export async function exportList(
  scope: ExportScope,
  handlers: Handler[],
  listName: string,
  {id, ...rawFilters}: ListQuery,
) {
  const list = exportableListNames.find(name => name === listName);
  if (!list) {
    throw notFound('list');
  }
  const route = exportableLists[list];
  if (!can(scope.caller, route.access)) {
    throw notPermitted();
  }
  if (isNestedList(list) && !id) {
    throw invalidField('id', 'Choose the record that this list belongs to.');
  }
  const query = {...(validated(route.query, rawFilters) as object), id};

  const chunks = generateListCsv(scope, handlers, list, query);
  // Reading the first page here lets its errors, such as a 404, set the status.
  const firstChunk = await chunks.next();
  const body = Readable.from(chunks);
  body.unshift(firstChunk.value);

  const fileName = getListFileName(list, scope.today);
  await logExport(scope, fileName, query);
  return attachment(fileName, body);
}
