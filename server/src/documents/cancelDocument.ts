import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {documentCancelledEmail} from './emails';
import {lockManagedDocument} from './lockManagedDocument';
import {mailRecipients} from './notifications';
import {documents} from './queries';
import {appendToTrail} from './trail';

export async function cancelDocument(
  tx: CallerWrite,
  id: string,
  {reason, version}: BodyOf<typeof routes.cancelDocument>,
) {
  const {status} = await lockManagedDocument(tx, id, version);
  if (status === 'completed' || status === 'cancelled') {
    throw refused(`This document is already ${status}.`);
  }
  const document = await documents.update(tx, id, {
    status: 'cancelled',
    cancelReason: reason,
  });
  await appendToTrail(tx, document, 'cancelled', {reason});
  if (document.sentAt) {
    await mailRecipients(tx, documentCancelledEmail, id, document.signers);
  }
  return document;
}
