import {loadUnitsAndPeople} from '../imports/existingRecords';
import {runImportTask} from '../imports/runImportTask';
import type {Credit} from '../imports/types';
import type {Write} from '../platform/scopes';
import {
  loadKeyedPayments,
  loadRecordedLines,
  saveBankLines,
  selectOpenInvoices,
} from './queries';

/** Replaces the lines of an uncommitted statement with `credits` and their proposed matches. */
export async function proposeMatches(
  tx: Write,
  importId: string,
  credits: Credit[],
) {
  await tx.db
    .deleteFrom('bankLines')
    .where(eb => eb.and({workspaceId: tx.workspace.id, importId}))
    .execute();
  if (credits.length === 0) {
    return;
  }
  const lines = await runImportTask('matchCredits', {
    credits,
    ...(await loadUnitsAndPeople(tx)),
    openInvoices: await selectOpenInvoices(tx).execute(),
    keyedPayments: await loadKeyedPayments(tx, credits),
    recordedLines: await loadRecordedLines(tx, credits),
  });
  await saveBankLines(
    tx,
    lines.map(line => ({...line, importId})),
  );
}
