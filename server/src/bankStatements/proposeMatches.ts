import {sql} from 'kysely';
import {loadUnitsAndPeople} from '../imports/existingRecords';
import {loadAsBatch} from '../imports/loadAsBatch';
import {runImportTask} from '../imports/runImportTask';
import type {Credit} from '../imports/types';
import type {Write} from '../platform/scopes';
import {
  loadKeyedPayments,
  loadRecordedLines,
  saveBankLines,
  selectDebts,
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
  const citedNumbers = await runImportTask('listCitedInvoiceNumbers', credits);
  const lines = await runImportTask('matchCredits', {
    credits,
    ...(await loadUnitsAndPeople(tx)),
    debts: await loadAsBatch(tx, selectDebts(tx), [
      'debtorId',
      'balanceMinor',
      'outstandingAmounts',
    ]),
    citedInvoices: await selectOpenInvoices(tx)
      .where(sql<boolean>`number = any(${citedNumbers})`)
      .execute(),
    keyedPayments: await loadKeyedPayments(tx, credits),
    recordedLines: await loadRecordedLines(tx, credits),
  });
  await saveBankLines(
    tx,
    lines.map(line => ({...line, importId})),
  );
}
