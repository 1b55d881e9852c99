import {secondsInDay} from 'date-fns/constants';
import {canReplaceLink} from '@hallkeep/contract';
import {notFound, refused} from '../platform/AppError';
import {enforceLimit} from '../platform/rateLimits';
import type {Write} from '../platform/scopes';
import {documentCompletedEmail, signatureRequestEmail} from './emails';
import {mailRecipients, mailSigners} from './notifications';
import {documents} from './queries';
import {revokeSigningLinks} from './signingLinks';
import {appendToTrail} from './trail';

const MAX_REPLACEMENTS_PER_DAY = 5;

export async function replaceSigningLink(
  tx: Write,
  documentId: string,
  signerId: string,
) {
  const document = await documents.lock(tx, documentId);
  const signer = document.signers.find(({id}) => id === signerId);
  if (!signer) {
    throw notFound('signer');
  }
  if (!canReplaceLink(document, signer)) {
    throw refused(`${signer.displayName} has nothing to sign or download.`);
  }
  await enforceLimit(
    tx,
    {
      key: `signing link ${signerId}`,
      uses: MAX_REPLACEMENTS_PER_DAY,
      seconds: secondsInDay,
    },
    'This signer was sent several new links today.',
  );
  await revokeSigningLinks(tx, signerId);
  if (document.status === 'completed') {
    await mailRecipients(tx, documentCompletedEmail, documentId, [signer]);
  } else {
    await mailSigners(tx, signatureRequestEmail, [signer]);
  }
  await appendToTrail(tx, document, 'link_replaced', {
    signerEmail: signer.email,
  });
  return document;
}
