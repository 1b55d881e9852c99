import {readFileBytes} from '../platform/files/fileStore';
import type {WorkspaceScope} from '../platform/scopes';
import {parseBatch} from './batches';
import {loadExistingRecords, loadRelatedInvoices} from './existingRecords';
import type {StoredImport} from './queries';
import {runImportTask} from './runImportTask';
import type {BatchedPlan, ImportRequest} from './types';

/** Parses an import's file and compares it with the workspace's current records. */
export async function buildPlan(
  scope: WorkspaceScope,
  stored: StoredImport,
): Promise<BatchedPlan> {
  const {kind, name, fileId} = stored;
  const request: ImportRequest = {
    kind,
    file: {name, bytes: await readFileBytes(scope, fileId!)},
    options: stored,
    workspace: scope.workspace,
    today: scope.today,
    existing: await loadExistingRecords(scope, kind),
  };
  const plan = await runImportTask('planImportInBatches', request);
  if (kind !== 'invoices') {
    return plan;
  }
  // The invoice history is unbounded, so the first plan selects the part to compare with.
  request.existing.invoices = await loadRelatedInvoices(
    scope,
    plan.changes.invoices.flatMap(parseBatch),
  );
  return request.existing.invoices.length > 0
    ? runImportTask('planImportInBatches', request)
    : plan;
}
