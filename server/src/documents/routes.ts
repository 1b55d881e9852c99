import {routes} from '@hallkeep/contract';
import {notFound, refused} from '../platform/AppError';
import type {Domain} from '../platform/Domain';
import {fileReply} from '../platform/files/fileStore';
import {handle, handleUpload} from '../platform/http/handle';
import {cancelDocument} from './cancelDocument';
import {copyToDraft, createDocument, deleteDraft, updateDraft} from './drafts';
import {
  documentCancelledEmail,
  documentCompletedEmail,
  signatureRequestEmail,
  signingReminderEmail,
  signingTurnEmail,
} from './emails';
import {inspectUpload} from './inspectUpload';
import {createOwnSigningLink, getSignatureRequest} from './ownSignature';
import {documentSigners, documents, listDocuments} from './queries';
import {remindSigner} from './remindSigner';
import {replaceSigningLink} from './replaceSigningLink';
import {sendDocument} from './sendDocument';
import {listTrail} from './trail';

export const documentsDomain: Domain = {
  jobs: [
    documentCancelledEmail,
    documentCompletedEmail,
    signatureRequestEmail,
    signingReminderEmail,
    signingTurnEmail,
  ],
  handlers: [
    handle(routes.listDocuments, (scope, {query}) =>
      listDocuments(scope, query),
    ),

    handle(routes.getDocument, (scope, {id}) => documents.get(scope, id)),

    handle(routes.listDocumentTrail, (scope, {id, query}) =>
      listTrail(scope, id, query),
    ),

    handle(routes.downloadOriginalDocument, async (scope, {id}) => {
      const {fileId} = await documents.get(scope, id);
      return fileReply(scope, fileId);
    }),

    handle(routes.downloadCompletedDocument, async (scope, {id}) => {
      const {completedFileId} = await documents.get(scope, id);
      if (!completedFileId) {
        throw refused('This document is not completed.');
      }
      return fileReply(scope, completedFileId);
    }),

    handle(routes.downloadSignatureImage, async (scope, {id, signerId}) => {
      const signer = await documentSigners.get(scope, signerId);
      if (signer.documentId !== id || !signer.signatureFileId) {
        throw notFound('signature');
      }
      return fileReply(scope, signer.signatureFileId);
    }),

    handle(routes.getSignatureRequest, (scope, {id}) =>
      getSignatureRequest(scope, id),
    ),

    handleUpload(
      routes.createDocument,
      ({bytes}) => inspectUpload(bytes),
      (tx, {body, file, parsed}) =>
        createDocument(tx, {
          title: body.title,
          fileName: file.name,
          bytes: file.bytes,
          pageAspectRatios: parsed,
        }),
    ),

    handle(routes.updateDocument, (tx, {id, body}) =>
      updateDraft(tx, id, body),
    ),

    handle(routes.deleteDocument, (tx, {id}) => deleteDraft(tx, id)),

    handle(routes.copyDocument, (tx, {id}) => copyToDraft(tx, id)),

    handle(routes.sendDocument, (tx, {id, body}) =>
      sendDocument(tx, id, body.version),
    ),

    handle(routes.cancelDocument, (tx, {id, body}) =>
      cancelDocument(tx, id, body),
    ),

    handle(routes.remindSigner, (tx, {id}) => remindSigner(tx, id)),

    handle(routes.replaceSigningLink, (tx, {id, signerId}) =>
      replaceSigningLink(tx, id, signerId),
    ),

    handle(routes.createOwnSigningLink, (scope, {body}) =>
      createOwnSigningLink(scope, body),
    ),
  ],
};
