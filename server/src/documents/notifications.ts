import type {DocumentSigner} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import {queueMail} from '../outbox/letters';
import type {LetterJob} from '../outbox/letters';
import {theServer} from '../platform/scopes';
import type {Write} from '../platform/scopes';
import {findSignerUserIds} from './queries';
import type {DocumentRow} from './queries';

/** Queues a mail about each signer's own signature. */
export const mailSigners = (
  tx: Write,
  letter: LetterJob,
  signers: DocumentSigner[],
) =>
  queueMail(
    tx,
    letter,
    signers.map(({id, email}) => ({sourceId: id, to: email!})),
  );

/** Queues a mail about the document, once for each distinct address. */
export function mailRecipients(
  tx: Write,
  letter: LetterJob,
  documentId: string,
  recipients: {email: string | null}[],
) {
  const addresses = new Set(recipients.flatMap(({email}) => email ?? []));
  return queueMail(
    tx,
    letter,
    [...addresses].map(to => ({sourceId: documentId, to})),
  );
}

export async function alertDueSigner(
  tx: Write,
  document: DocumentRow,
  signer: DocumentSigner,
) {
  // Raised as the server, so that a sender who also signs is alerted too.
  await raiseAlert(
    {...tx, actor: theServer},
    {
      kind: 'signature_due',
      entityId: document.id,
      title: 'Your signature is due',
      body: document.title,
      to: {userIds: await findSignerUserIds(tx, [signer])},
    },
  );
}

export const alertSender = (
  tx: Write,
  document: DocumentRow,
  alert: {
    kind: 'document_completed' | 'document_declined' | 'document_blocked';
    title: string;
    body: string;
  },
) =>
  raiseAlert(tx, {
    ...alert,
    entityId: document.id,
    to: {userIds: [document.sentBy]},
  });
