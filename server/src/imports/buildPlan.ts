import type {ImportKind} from '@hallkeep/contract';
import {readFileBytes} from '../platform/files/fileStore';
import type {WorkspaceScope} from '../platform/scopes';
import {parseBatch} from './batches';
import {loadExistingRecords, loadRelatedInvoices} from './existingRecords';
import type {StoredImport} from './queries';
import {runImportTask} from './runImportTask';
import type {
  BatchedPlan,
  ImportRequest,
  ReadOptions,
  SerializedRequest,
} from './types';

export const DEFAULT_READ_OPTIONS: ReadOptions = {
  sheetName: null,
  columnKeys: null,
  dateOrder: null,
  decimalMark: null,
};

/** Parses a file and compares it with the workspace's current records. */
export async function buildPlan(
  scope: WorkspaceScope,
  kind: ImportKind,
  file: ImportRequest['file'],
  options = DEFAULT_READ_OPTIONS,
): Promise<BatchedPlan> {
  const request: SerializedRequest = {
    kind,
    file,
    options,
    workspace: scope.workspace,
    today: scope.today,
    existing: await loadExistingRecords(scope, kind),
  };
  const plan = await runImportTask('planImportInBatches', request);
  if (kind !== 'invoices') {
    return plan;
  }
  // The invoice history is unbounded, so the first plan selects the part to compare with.
  const invoices = await loadRelatedInvoices(
    scope,
    plan.changes.invoices.flatMap(parseBatch),
  );
  request.existing.invoices = JSON.stringify(invoices);
  return invoices.length > 0
    ? runImportTask('planImportInBatches', request)
    : plan;
}

export async function rebuildPlan(scope: WorkspaceScope, stored: StoredImport) {
  const bytes = await readFileBytes(scope, stored.fileId!);
  return buildPlan(scope, stored.kind, {name: stored.name, bytes}, stored);
}
