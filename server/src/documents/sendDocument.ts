import {findDueSigner, findSendProblem} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {lockDraft} from './drafts';
import {signatureRequestEmail} from './emails';
import {alertDueSigner, mailSigners} from './notifications';
import {documents} from './queries';
import {appendToTrail} from './trail';

export async function sendDocument(
  tx: CallerWrite,
  id: string,
  version?: number,
) {
  const problem = findSendProblem(await lockDraft(tx, id, version));
  if (problem) {
    throw refused(problem);
  }
  const document = await documents.update(tx, id, {
    status: 'pending',
    sentAt: tx.now,
    sentBy: tx.caller.userId,
  });
  await appendToTrail(tx, document, 'sent');
  await mailSigners(tx, signatureRequestEmail, document.signers);
  await alertDueSigner(tx, document, findDueSigner(document)!);
  return document;
}
