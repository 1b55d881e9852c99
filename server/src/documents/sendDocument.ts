import {sortSigners} from '@hallkeep/contract';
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
  const {signers, fields} = await lockDraft(tx, id, version);
  const [firstSigner] = sortSigners(signers);
  if (!firstSigner) {
    throw refused('Add a signer before sending.');
  }
  const signerWithoutField = signers.find(
    (_, index) => !fields.some(({signerIdx}) => signerIdx === index),
  );
  if (signerWithoutField) {
    throw refused(
      `Place a signature field for ${signerWithoutField.displayName} before sending.`,
    );
  }
  const document = await documents.update(tx, id, {
    status: 'pending',
    sentAt: tx.now,
    sentBy: tx.caller.userId,
  });
  await appendToTrail(tx, document, 'sent');
  await mailSigners(tx, signatureRequestEmail, signers);
  await alertDueSigner(tx, document, firstSigner);
  return document;
}
