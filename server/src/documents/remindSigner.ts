import {addHours} from 'date-fns/addHours';
import {findDueSigner} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {signingReminderEmail} from './emails';
import {lockManagedDocument} from './lockManagedDocument';
import {alertDueSigner, mailSigners} from './notifications';
import {documentSigners, documents} from './queries';
import {appendToTrail} from './trail';

const REMINDER_INTERVAL_HOURS = 24;

export async function remindSigner(tx: CallerWrite, documentId: string) {
  const document = await lockManagedDocument(tx, documentId);
  const signer = findDueSigner(document);
  if (!signer) {
    throw refused('No signature is due on this document.');
  }
  const {remindedAt, displayName} = signer;
  if (remindedAt && tx.now < addHours(remindedAt, REMINDER_INTERVAL_HOURS)) {
    throw refused(
      `${displayName} was already reminded in the last ${REMINDER_INTERVAL_HOURS} hours.`,
    );
  }
  await documentSigners.update(tx, signer.id, {remindedAt: tx.now});
  await appendToTrail(tx, document, 'reminded', {signerEmail: signer.email});
  await mailSigners(tx, signingReminderEmail, [signer]);
  await alertDueSigner(tx, document, signer);
  return documents.get(tx, documentId);
}
