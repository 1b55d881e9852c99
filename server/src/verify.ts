import {parseArgs} from 'node:util';
import {countOf, historyProblemMessages} from '@hallkeep/contract';
import type {BooksReport, HistoryReport} from '@hallkeep/contract';
import {checkBooks} from './books/checkBooks';
import {connectDatabase} from './platform/database/connect';
import {equals} from './platform/database/filters';
import type {WorkspaceFacts} from './platform/scopes';
import {createSecrets} from './platform/secrets';
import {readStorageSettings} from './platform/settings';
import type {VerifierServices} from './seals/findProblems';
import {verifyHistory} from './seals/verifyHistory';
import {selectWorkspaceFacts} from './workspaces/enterWorkspace';

const EXIT_PROBLEM_FOUND = 1;
const EXIT_CANNOT_VERIFY = 2;

function printHistory(report: HistoryReport) {
  const {problem, sealedEntries, unsealedEntries, head, lateSealAt} = report;
  if (problem) {
    const entry = problem.entryId ? `, entry ${problem.entryId}` : '';
    console.log(
      `  History: BROKEN at seal ${problem.sealNumber}${entry}. ${historyProblemMessages[problem.kind]}`,
    );
  } else {
    console.log(
      `  History: intact. ${sealedEntries} sealed, ${unsealedEntries} unsealed, head ${head ?? 'none'}.`,
    );
  }
  if (lateSealAt) {
    console.log(`    Older entries were sealed late, at ${lateSealAt}.`);
  }
}

function printBooks({balanced, checks}: BooksReport) {
  console.log(`  Books: ${balanced ? 'balanced' : 'NOT BALANCED'}.`);
  for (const {title, differenceCount, differences} of checks) {
    if (differenceCount > 0) {
      console.log(`    ${title}: ${countOf(differenceCount, 'difference')}`);
      differences.forEach(({message}) => console.log(`      ${message}`));
    }
  }
}

async function verifyWorkspace(
  services: VerifierServices,
  workspace: WorkspaceFacts,
) {
  // JSON escapes the control characters that a name could send to the terminal.
  console.log(`${workspace.id} ${JSON.stringify(workspace.name)}`);
  const history = await verifyHistory(services, workspace.id);
  printHistory(history);
  const books = await checkBooks(services.db, workspace);
  printBooks(books);
  return history.intact && books.balanced;
}

async function runCommand() {
  const {values} = parseArgs({options: {workspace: {type: 'string'}}});
  const settings = readStorageSettings(process.env);
  const {db, pool} = connectDatabase(settings.DATABASE_URL, 1);
  const services = {db, secrets: createSecrets(settings.APP_SECRET)};
  const workspaces = await selectWorkspaceFacts(services)
    .where(equals('id', values.workspace))
    .orderBy('createdAt')
    .execute();
  if (values.workspace && workspaces.length === 0) {
    throw new Error(`No workspace has the id ${values.workspace}.`);
  }

  let failureCount = 0;
  for (const workspace of workspaces) {
    if (!(await verifyWorkspace(services, workspace))) {
      failureCount += 1;
    }
  }
  console.log(
    `${countOf(workspaces.length, 'workspace')} checked, ${failureCount} failed.`,
  );
  await pool.end();
  process.exitCode = failureCount > 0 ? EXIT_PROBLEM_FOUND : 0;
}

runCommand().catch((error: Error) => {
  console.error(`Hallkeep cannot verify.\n${error.message}`);
  process.exit(EXIT_CANNOT_VERIFY);
});
