import {countOf} from '@hallkeep/contract';
import type {BodyOf, ImportPreview, routes} from '@hallkeep/contract';
import {recordBankLines} from '../bankStatements/recordBankLines';
import {refused} from '../platform/AppError';
import {files} from '../platform/files/fileStore';
import type {Write} from '../platform/scopes';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {applyChanges} from './applyChanges';
import {rebuildPlan} from './buildPlan';
import {lockExistingRecords} from './existingRecords';
import {savePreview} from './previewImport';
import {getImport, imports} from './queries';

function assertCommittable(
  {blocker, counts}: ImportPreview,
  skipErrors?: boolean,
) {
  if (blocker) {
    throw refused(blocker);
  }
  if (counts.error > 0 && !skipErrors) {
    throw refused(
      `${countOf(counts.error, 'row has a problem', 'rows have problems')}. Correct the file, or choose to leave such rows out.`,
      'skipErrors',
    );
  }
}

/** Repeating a commit changes nothing, except that a statement records the lines matched since. */
export async function commitImport(
  tx: Write,
  id: string,
  {version, skipErrors}: BodyOf<typeof routes.commitImport>,
) {
  // Serialises commits, so that each sees what the previous one created.
  await lockWorkspace(tx);
  const stored = await imports.lock(tx, id, version);
  const isFirstCommit = stored.status === 'preview';

  if (stored.kind === 'bank-statement') {
    assertCommittable(await getImport(tx, id), skipErrors || !isFirstCommit);
    await recordBankLines(tx, id);
  } else if (isFirstCommit) {
    await lockExistingRecords(tx, stored.kind);
    const plan = await rebuildPlan(tx, stored);
    assertCommittable(plan.preview, skipErrors);
    await applyChanges(tx, id, plan.changes);
    await savePreview(tx, id, plan);
  }

  if (isFirstCommit) {
    await imports.update(tx, id, {status: 'committed', fileId: null});
    await files.remove(tx, stored.fileId!);
  }
  return getImport(tx, id);
}
