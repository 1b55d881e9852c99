import {secondsInHour} from 'date-fns/constants';
import {documentSigners, documents} from '../documents/queries';
import {appendToTrail} from '../documents/trail';
import {countUse} from '../platform/rateLimits';
import type {Write} from '../platform/scopes';

/** Logs at most one view an hour for each signer, so that reloads do not fill the trail. */
export async function recordView(
  tx: Write,
  documentId: string,
  signerId: string,
) {
  const document = await documents.lock(tx, documentId);
  const limit = {key: `view ${signerId}`, uses: 1, seconds: secondsInHour};
  if ((await countUse(tx, limit)) > 0) {
    return;
  }
  const {email, viewedAt} = await documentSigners.get(tx, signerId);
  if (!viewedAt) {
    await documentSigners.update(tx, signerId, {viewedAt: tx.now});
  }
  await appendToTrail(tx, document, 'viewed', {signerEmail: email});
}
