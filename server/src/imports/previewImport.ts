import {sql} from 'kysely';
import {getImportColumns, importKindsByModule} from '@hallkeep/contract';
import type {BodyOf, ImportKind, routes} from '@hallkeep/contract';
import {proposeMatches} from '../bankStatements/proposeMatches';
import {invalidField, refused} from '../platform/AppError';
import {files, saveFile} from '../platform/files/fileStore';
import type {Upload} from '../platform/http/readInput';
import {enforceLimit} from '../platform/rateLimits';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {parseBatch} from './batches';
import {DEFAULT_READ_OPTIONS, buildPlan, rebuildPlan} from './buildPlan';
import {getImport, imports} from './queries';
import type {StoredImport} from './queries';
import type {BatchedPlan} from './types';

const MAX_UPLOADS_PER_HOUR = 300;

/** Replaces the import's stored preview and, by cascade, its problems. */
export async function savePreview(
  {db, workspace}: Write,
  importId: string,
  {preview, problems}: BatchedPlan,
) {
  const key = {workspaceId: workspace.id, importId};
  await db
    .deleteFrom('importPreviews')
    .where(eb => eb.and(key))
    .execute();
  await db
    .insertInto('importPreviews')
    .values({...key, preview: JSON.stringify(preview)})
    .execute();
  for (const batch of problems) {
    await sql`
      insert into import_problems (workspace_id, import_id, outcome, "row", message)
      select ${workspace.id}, ${importId}, *
      from json_to_recordset(${batch})
        as (outcome text, "row" integer, message text)`.execute(db);
  }
}

async function previewPlan(
  tx: Write,
  {id, kind}: StoredImport,
  plan: BatchedPlan,
) {
  await savePreview(tx, id, plan);
  if (kind === 'bank-statement') {
    await proposeMatches(tx, id, plan.changes.credits.flatMap(parseBatch));
  }
  return getImport(tx, id);
}

export async function planUpload(
  upload: Upload,
  scope: WorkspaceScope,
  {kind}: BodyOf<typeof routes.createImport>,
) {
  const {id: workspaceId, module} = scope.workspace;
  const allowedKinds = importKindsByModule[module];
  if (!allowedKinds.includes(kind)) {
    throw invalidField('kind', `Choose one of: ${allowedKinds.join(', ')}.`);
  }
  await enforceLimit(
    scope,
    {key: `imports ${workspaceId}`, uses: MAX_UPLOADS_PER_HOUR, seconds: 3600},
    'Many files have been uploaded here.',
  );
  return buildPlan(scope, kind, upload);
}

export async function createImport(
  tx: Write,
  kind: ImportKind,
  upload: Upload,
  plan: BatchedPlan,
) {
  const file = await saveFile(tx, {
    ...upload,
    mediaType: 'application/octet-stream',
  });
  const stored = await imports.insert(tx, {
    kind,
    name: upload.name,
    fileId: file.id,
  });
  return previewPlan(tx, stored, plan);
}

async function lockUncommittedImport(tx: Write, id: string, version?: number) {
  const stored = await imports.lock(tx, id, version);
  if (stored.status === 'committed') {
    throw refused('This file has already been imported.');
  }
  return stored;
}

function assertValidColumnKeys(
  tx: Write,
  kind: ImportKind,
  columnKeys: (string | null)[],
) {
  const columns = getImportColumns(kind, tx.workspace.module);
  const unusedKeys = new Set<string>(columns.map(({key}) => key));
  for (const key of columnKeys) {
    if (key && !unusedKeys.delete(key)) {
      throw invalidField('columnKeys', `“${key}” is unknown or is used twice.`);
    }
  }
}

export async function updateImport(
  tx: Write,
  id: string,
  {version, ...options}: BodyOf<typeof routes.updateImport>,
) {
  const {kind} = await lockUncommittedImport(tx, id, version);
  assertValidColumnKeys(tx, kind, options.columnKeys ?? []);
  // Choices made for one sheet do not apply to another.
  const defaults = options.sheetName ? DEFAULT_READ_OPTIONS : {};
  const stored = await imports.update(tx, id, {...defaults, ...options});
  return previewPlan(tx, stored, await rebuildPlan(tx, stored));
}

export async function discardImport(tx: Write, id: string) {
  const {fileId} = await lockUncommittedImport(tx, id);
  await imports.remove(tx, id);
  await files.remove(tx, fileId!);
}
