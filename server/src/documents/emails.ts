import {findSignerByEmail, getSignerStatus} from '@hallkeep/contract';
import {defineLetter} from '../outbox/letters';
import type {Letter} from '../platform/mail/renderLetter';
import type {Write} from '../platform/scopes';
import {documentSigners, documents} from './queries';
import type {DocumentRow} from './queries';
import {LINK_LIFETIME_DAYS, createSigningLink} from './signingLinks';

const LINK_NOTE = `This link is yours alone, so do not forward it. It works for ${LINK_LIFETIME_DAYS} days and needs no account.`;

/** Returns nothing once the signer has no action left, which drops the mail. */
async function buildRequestEmail(
  tx: Write,
  signerId: string,
  subjectPrefix: string,
): Promise<Letter | undefined> {
  const {documentId} = await documentSigners.get(tx, signerId);
  const document = await documents.get(tx, documentId);
  const signer = document.signers.find(({id}) => id === signerId)!;
  const status = getSignerStatus(document, signer);
  if (status !== 'due' && status !== 'waiting') {
    return undefined;
  }
  const isDue = status === 'due';
  const request = `${document.senderName} of ${tx.workspace.name} asks you to sign “${document.title}”.`;
  return {
    subject: `${isDue ? subjectPrefix : 'For your signature soon'}: ${document.title}`,
    paragraphs: [
      signer.name ? `Hello ${signer.name},` : 'Hello,',
      isDue
        ? request
        : `${request} You can read it now. Others sign before you, and we will mail you again when it is your turn.`,
      LINK_NOTE,
    ],
    action: {
      label: isDue ? 'Read and sign' : 'Read the document',
      url: await createSigningLink(tx, {documentId, signerId}),
    },
  };
}

export const signatureRequestEmail = defineLetter(
  'signature_request',
  (tx, signerId) => buildRequestEmail(tx, signerId, 'Please sign'),
);

export const signingTurnEmail = defineLetter('signing_turn', (tx, signerId) =>
  buildRequestEmail(tx, signerId, 'Your turn to sign'),
);

export const signingReminderEmail = defineLetter(
  'signing_reminder',
  (tx, signerId) => buildRequestEmail(tx, signerId, 'Reminder to sign'),
);

export const documentCompletedEmail = defineLetter(
  'document_completed',
  async (tx, documentId, recipient) => {
    const document = await documents.get(tx, documentId);
    const signerId = findSignerByEmail(document, recipient)?.id;
    return {
      subject: `Completed: ${document.title}`,
      paragraphs: [
        `Everyone has signed “${document.title}” from ${tx.workspace.name}. Download the sealed PDF and keep it.`,
        LINK_NOTE,
      ],
      action: {
        label: 'Get the completed PDF',
        url: await createSigningLink(tx, {documentId, signerId}),
      },
    };
  },
);

/** What signers are told. A declining signer's reason is for the office only. */
export function describeCancellation(
  {title, signers, cancelReason}: DocumentRow,
  workspaceName: string,
) {
  if (signers.some(({declinedAt}) => declinedAt)) {
    return `A signer declined “${title}” from ${workspaceName}, so it can no longer be signed.`;
  }
  const reason = cancelReason ? ` Their reason: ${cancelReason}` : '';
  return `${workspaceName} cancelled “${title}”, so it can no longer be signed.${reason}`;
}

export const documentCancelledEmail = defineLetter(
  'document_cancelled',
  async (tx, documentId) => {
    const document = await documents.get(tx, documentId);
    return {
      subject: `Cancelled: ${document.title}`,
      paragraphs: [describeCancellation(document, tx.workspace.name)],
    };
  },
);
