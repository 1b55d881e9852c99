import {secondsInHour} from 'date-fns/constants';
import {sql} from 'kysely';
import {
  can,
  exportableListNames,
  exportableLists,
  getArchiveFileName,
  isNestedList,
} from '@hallkeep/contract';
import {always} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {files, readFileChunks} from '../platform/files/fileStore';
import type {Handler} from '../platform/http/handle';
import {attachment} from '../platform/http/rawReply';
import {enforceLimit} from '../platform/rateLimits';
import type {WorkspaceScope} from '../platform/scopes';
import {archiveTables} from './archiveTables';
import type {ArchiveTable} from './archiveTables';
import {createZipStream} from './createZipStream';
import type {ZipEntry} from './createZipStream';
import {generateListCsv} from './exportList';
import {iteratePages} from './iteratePages';
import {logExport} from './logExport';
import type {ExportScope} from './logExport';

export const MAX_ARCHIVES_PER_HOUR = 20;
// With the id, this stays within the 255 bytes that file systems allow.
const MAX_FILE_NAME_CHARACTERS = 50;

async function* generateJsonLines(
  {db, workspace}: WorkspaceScope,
  tableName: string,
  {keyColumns = ['id'], condition = always, json}: ArchiveTable,
) {
  const table = sql.table(tableName);
  const lines = sql<Record<string, string>>`(
    select ${sql.join(keyColumns.map(name => sql.ref(name)))},
      (${json ?? sql`to_json(${table})`})::text as line
    from ${table} where workspace_id = ${workspace.id} and ${condition})`;
  const query = db.selectFrom(lines.as('lines')).selectAll();
  const sortKey = Object.fromEntries(
    keyColumns.map(name => [name, sql.ref(name)]),
  );
  for await (const rows of iteratePages(page =>
    readPage(query, page, sortKey),
  )) {
    yield rows.map(({line}) => `${line}\n`).join('');
  }
}

const buildRecordEntries = (scope: WorkspaceScope): ZipEntry[] =>
  Object.entries(archiveTables).map(([name, table]) => ({
    path: `records/${name}.jsonl`,
    compress: true,
    readChunks: () => generateJsonLines(scope, name, table),
  }));

// The audit log outgrows a spreadsheet, so it is only among the records.
const buildListEntries = (
  scope: ExportScope,
  handlers: Handler[],
): ZipEntry[] =>
  exportableListNames
    .filter(list => list !== 'audit' && list !== 'engaged-people')
    .filter(
      list =>
        !isNestedList(list) && can(scope.caller, exportableLists[list].access),
    )
    .map(list => ({
      path: `lists/${list}.csv`,
      compress: true,
      readChunks: () => generateListCsv(scope, handlers, list),
    }));

const sanitiseFileName = (name: string) =>
  [...name.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '_')]
    .slice(-MAX_FILE_NAME_CHARACTERS)
    .join('');

async function loadFileEntries(scope: WorkspaceScope): Promise<ZipEntry[]> {
  const storedFiles = await files
    .select(scope)
    .clearSelect()
    .select(['id', 'name'])
    .execute();
  return storedFiles.map(({id, name}) => ({
    path: `files/${id}-${sanitiseFileName(name)}`,
    // Images and PDFs are compressed already.
    compress: false,
    readChunks: () => readFileChunks(scope, id),
  }));
}

export async function exportWorkspace(scope: ExportScope, handlers: Handler[]) {
  await enforceLimit(
    scope,
    {
      key: `archive ${scope.workspace.id}`,
      uses: MAX_ARCHIVES_PER_HOUR,
      seconds: secondsInHour,
    },
    'This workspace was downloaded too often.',
  );
  const entries = [
    ...buildListEntries(scope, handlers),
    ...buildRecordEntries(scope),
    ...(await loadFileEntries(scope)),
  ];
  const fileName = getArchiveFileName(scope.today);
  await logExport(scope, fileName);
  return attachment(fileName, createZipStream(entries, scope.now));
}
