import {findDueSigner, getSignerStatus} from '@hallkeep/contract';
import type {BodyOf, DocumentSigner, routes} from '@hallkeep/contract';
import {documentCancelledEmail, signingTurnEmail} from '../documents/emails';
import {
  alertDueSigner,
  alertSender,
  mailRecipients,
  mailSigners,
} from '../documents/notifications';
import {documentSigners, documents} from '../documents/queries';
import type {DocumentRow} from '../documents/queries';
import {findSigningLink} from '../documents/signingLinks';
import {appendToTrail} from '../documents/trail';
import {invalidField, notFound, refused} from '../platform/AppError';
import {saveFile} from '../platform/files/fileStore';
import type {PublicScope} from '../platform/http/handle';
import {enqueue} from '../platform/jobs/defineJob';
import {runPdfTask} from '../platform/pdf/runPdfTask';
import {TaskLimitError} from '../platform/workers/createTaskRunner';
import type {Signature} from '../platform/pdf/types';
import {enforceLimit} from '../platform/rateLimits';
import type {Scope, Write} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';
import {completeDocumentJob} from './completeDocument';

const SIGN_ATTEMPT_LIMIT = {uses: 30, seconds: 600};

const refusalMessages = {
  waiting: 'It is not your turn to sign yet.',
  signed: 'You have already signed this document.',
  declined: 'You have declined this document.',
  cancelled: 'This document was cancelled.',
};

export async function getValidLink(scope: Scope, token: string) {
  const link = await findSigningLink(scope, token);
  if (!link) {
    throw notFound('link');
  }
  if (link.isExpired) {
    throw refused('This link has expired. Ask the sender for a new one.');
  }
  return link;
}

/** Runs `respond` under the document's lock, if it is the turn of the link's signer. */
async function respondInTurn(
  scope: PublicScope,
  token: string,
  respond: (
    tx: Write,
    documentId: string,
    signer: DocumentSigner,
  ) => Promise<DocumentRow>,
) {
  const {workspaceId, documentId} = await getValidLink(scope, token);
  return writeIn(scope.services, workspaceId, scope.actor, async tx => {
    const document = await documents.lock(tx, documentId);
    // Read again, since the previous holder of the lock may have revoked it.
    const {signerId} = await getValidLink(tx, token);
    const signer = document.signers.find(({id}) => id === signerId);
    if (!signer) {
      throw refused('This document is already completed.');
    }
    const status = getSignerStatus(document, signer);
    if (status !== 'due') {
      throw refused(refusalMessages[status]);
    }
    return respond(tx, documentId, signer);
  });
}

async function validateSignature(signature: Signature) {
  const isValid = await runPdfTask('canStampSignature', signature).catch(
    error => (error instanceof TaskLimitError ? false : Promise.reject(error)),
  );
  if (isValid) {
    return;
  }
  throw signature.png
    ? invalidField(
        'signaturePng',
        'The drawn signature could not be read. It must be a PNG image of up to 4 megapixels.',
      )
    : invalidField(
        'name',
        'Some letters of this name cannot be printed. Draw your signature instead.',
      );
}

export async function signDocument(
  scope: PublicScope,
  token: string,
  {name, signaturePng}: BodyOf<typeof routes.signDocument>,
) {
  const link = await getValidLink(scope, token);
  await enforceLimit(
    scope,
    {key: `sign ${link.signerId ?? link.documentId}`, ...SIGN_ATTEMPT_LIMIT},
    'Too many attempts to sign.',
  );
  const png = signaturePng ? Buffer.from(signaturePng, 'base64') : undefined;
  await validateSignature({name, png});

  return respondInTurn(scope, token, async (tx, documentId, signer) => {
    const image =
      png &&
      (await saveFile(tx, {
        name: 'signature.png',
        mediaType: 'image/png',
        bytes: png,
      }));
    await documentSigners.update(tx, signer.id, {
      signedAt: tx.now,
      signedName: name,
      signedIp: tx.actor.ip,
      signatureFileId: image?.id,
    });
    const document = await documents.update(tx, documentId, {status: 'signed'});
    await appendToTrail(tx, document, 'signed', {signerEmail: signer.email});

    const nextSigner = findDueSigner(document);
    if (nextSigner) {
      await mailSigners(tx, signingTurnEmail, [nextSigner]);
      await alertDueSigner(tx, document, nextSigner);
    } else {
      await enqueue(tx, completeDocumentJob, [
        {workspaceId: tx.workspace.id, documentId},
      ]);
    }
    return document;
  });
}

export const declineDocument = (
  scope: PublicScope,
  token: string,
  reason: string,
) =>
  respondInTurn(scope, token, async (tx, documentId, signer) => {
    await documentSigners.update(tx, signer.id, {declinedAt: tx.now});
    const document = await documents.update(tx, documentId, {
      status: 'cancelled',
    });
    await appendToTrail(tx, document, 'declined', {
      signerEmail: signer.email,
      reason,
    });
    const otherSigners = document.signers.filter(({id}) => id !== signer.id);
    await mailRecipients(tx, documentCancelledEmail, documentId, otherSigners);
    await alertSender(tx, document, {
      kind: 'document_declined',
      title: `${signer.displayName} declined to sign`,
      body: `${document.title}: ${reason}`,
    });
    return document;
  });
