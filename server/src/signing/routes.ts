import {routes} from '@hallkeep/contract';
import {documents} from '../documents/queries';
import {refused} from '../platform/AppError';
import type {Domain} from '../platform/Domain';
import {fileReply} from '../platform/files/fileStore';
import {handle} from '../platform/http/handle';
import {readIn} from '../workspaces/enterWorkspace';
import {completeDocumentJob} from './completeDocument';
import {declineDocument, getValidLink, signDocument} from './recordResponse';
import {renderSigningPage} from './renderSigningPage';

export const signingDomain: Domain = {
  jobs: [completeDocumentJob],
  handlers: [
    handle(routes.getSigningPage, (scope, {token}) =>
      renderSigningPage(scope, token),
    ),

    handle(routes.downloadLinkedDocument, async (request, {token}) => {
      const link = await getValidLink(request, token);
      const scope = await readIn(request.services, link.workspaceId);
      const document = await documents.get(scope, link.documentId);
      if (document.status === 'cancelled') {
        throw refused('This document was cancelled.');
      }
      return fileReply(scope, document.completedFileId ?? document.fileId);
    }),

    handle(routes.signDocument, (scope, {token, body}) =>
      signDocument(scope, token, body),
    ),

    handle(routes.declineDocument, (scope, {token, body}) =>
      declineDocument(scope, token, body.reason),
    ),
  ],
};
