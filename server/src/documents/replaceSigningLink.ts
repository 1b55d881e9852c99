import {secondsInDay} from 'date-fns/constants';
import {canReplaceLink} from '@hallkeep/contract';
import {notFound, refused} from '../platform/AppError';
import {enforceLimit} from '../platform/rateLimits';
import type {CallerWrite} from '../platform/scopes';
import {documentCompletedEmail, signatureRequestEmail} from './emails';
import {lockManagedDocument} from './lockManagedDocument';
import {mailRecipients, mailSigners} from './notifications';
import {revokeSigningLinks} from './signingLinks';
import {appendToTrail} from './trail';

const MAX_REPLACEMENTS_PER_DAY = 5;

export async function replaceSigningLink(
  tx: CallerWrite,
  documentId: string,
  signerId: string,
) {
  const document = await lockManagedDocument(tx, documentId);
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
