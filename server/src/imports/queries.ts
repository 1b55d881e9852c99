import {sql} from 'kysely';
import type {Selectable} from 'kysely';
import type {Import, QueryOf, routes} from '@hallkeep/contract';
import {getCreditTotals} from '../bankStatements/queries';
import {equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches, matchesSearchText} from '../platform/database/search';
import type {Tables} from '../platform/database/tables';
import type {WorkspaceScope} from '../platform/scopes';

export type StoredImport = Selectable<Tables['imports']>;

export const imports = recordsIn('imports', 'import', ({db, workspace}) =>
  db.selectFrom('imports').selectAll().where('workspaceId', '=', workspace.id),
);

export const listImports = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listImports>,
) =>
  readPage(
    imports
      .select(scope)
      .where(equals('kind', query.kind))
      .where(matches(query.q, 'name')),
    query,
    {id: 'id'},
    'desc',
  );

const rowAsText = sql<string>`"row"::text`;

export const listImportProblems = (
  {db, workspace}: WorkspaceScope,
  importId: string,
  query: QueryOf<typeof routes.listImportProblems>,
) =>
  readPage(
    db
      .selectFrom('importProblems')
      .select([rowAsText.as('id'), 'row', 'outcome', 'message'])
      .where(eb => eb.and({workspaceId: workspace.id, importId}))
      .where(equals('outcome', query.outcome))
      .where(matchesSearchText(query.q, 'searchText')),
    query,
    {outcome: 'outcome', row: 'row'},
  );

export async function getImport(
  scope: WorkspaceScope,
  importId: string,
): Promise<Import> {
  const stored = await imports.get(scope, importId);
  const {preview, progress} = await scope.db
    .selectFrom('importPreviews')
    .select(['preview', 'progress'])
    .where(eb => eb.and({workspaceId: scope.workspace.id, importId}))
    .executeTakeFirstOrThrow();
  const problems = await listImportProblems(scope, importId, {});
  const {credits, keyedInCount} = await getCreditTotals(scope, importId);
  const {counts} = preview;
  // A statement's counts follow its lines, which change after the preview is stored.
  if (stored.kind === 'bank-statement') {
    counts.create =
      credits.matched.count + credits.recorded.count - keyedInCount;
    counts.update = keyedInCount;
    counts.skip += credits.unmatched.count + credits.duplicate.count;
  }
  return {...stored, ...preview, progress, problems: problems.items, credits};
}
