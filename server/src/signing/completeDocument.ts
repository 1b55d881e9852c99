import {getCompletedFileName} from '@hallkeep/contract';
import {documentCompletedEmail} from '../documents/emails';
import {alertSender, mailRecipients} from '../documents/notifications';
import {documents} from '../documents/queries';
import type {DocumentRow} from '../documents/queries';
import {appendToTrail} from '../documents/trail';
import {readFileBytes, saveFile} from '../platform/files/fileStore';
import {defineJob} from '../platform/jobs/defineJob';
import {runPdfTask} from '../platform/pdf/runPdfTask';
import {theServer} from '../platform/scopes';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {readIn, writeIn} from '../workspaces/enterWorkspace';
import {buildSealContent} from './buildSealContent';
import {loadSealKey} from './loadSealKey';

const isAwaitingSeal = ({status, hashMismatch}: DocumentRow) =>
  status === 'signed' && !hashMismatch;

/** Returns undefined when the stored original does not match `fileHash`. */
async function buildSealedPdf(scope: WorkspaceScope, document: DocumentRow) {
  const original = await readFileBytes(scope, document.fileId);
  // Web Crypto hashes on the thread pool, so a 20 MB file does not delay requests.
  const hash = await crypto.subtle.digest('SHA-256', original);
  if (Buffer.from(hash).toString('hex') !== document.fileHash) {
    return undefined;
  }
  const request = {
    ...(await buildSealContent(scope, document)),
    original,
    key: await loadSealKey(scope.services),
    sealedAt: scope.now,
  };
  return runPdfTask('sealPdf', request, {transferList: [original.buffer]});
}

async function recordHashMismatch(tx: Write, documentId: string) {
  const document = await documents.update(tx, documentId, {hashMismatch: true});
  await appendToTrail(tx, document, 'hash_mismatch');
  await alertSender(tx, document, {
    kind: 'document_blocked',
    title: 'A document could not be completed',
    body: `The stored PDF of “${document.title}” changed after it was uploaded.`,
  });
}

async function recordCompletion(
  tx: Write,
  document: DocumentRow,
  sealed: Uint8Array,
) {
  const file = await saveFile(tx, {
    name: getCompletedFileName(document),
    mediaType: 'application/pdf',
    bytes: Buffer.from(sealed.buffer, sealed.byteOffset, sealed.byteLength),
  });
  await documents.update(tx, document.id, {
    status: 'completed',
    completedAt: tx.now,
    completedFileId: file.id,
    completedHash: file.sha256,
  });
  await appendToTrail(tx, document, 'completed');
  await mailRecipients(tx, documentCompletedEmail, document.id, [
    ...document.signers,
    {email: document.senderEmail},
  ]);
  await alertSender(tx, document, {
    kind: 'document_completed',
    title: 'Everyone has signed',
    body: document.title,
  });
}

export const completeDocumentJob = defineJob<{
  workspaceId: string;
  documentId: string;
}>({
  name: 'complete_document',
  async run(services, {workspaceId, documentId}) {
    const scope = await readIn(services, workspaceId);
    const document = await documents.get(scope, documentId);
    if (!isAwaitingSeal(document)) {
      return;
    }
    // Sealing holds no lock, so a cancellation or a second run may commit meanwhile.
    const sealed = await buildSealedPdf(scope, document);
    await writeIn(services, workspaceId, theServer, async tx => {
      if (!isAwaitingSeal(await documents.lock(tx, documentId))) {
        return;
      }
      await (sealed
        ? recordCompletion(tx, document, sealed)
        : recordHashMismatch(tx, documentId));
    });
  },
});
