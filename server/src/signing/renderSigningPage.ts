import {
  getSignerFields,
  getSignerStatus,
  pathOf,
  routes,
} from '@hallkeep/contract';
import type {DocumentSigner, SignatureField} from '@hallkeep/contract';
import {describeCancellation} from '../documents/emails';
import {documents} from '../documents/queries';
import type {DocumentRow} from '../documents/queries';
import {findSigningLink} from '../documents/signingLinks';
import type {PublicScope} from '../platform/http/handle';
import type {Scope, WorkspaceScope} from '../platform/scopes';
import {html} from '../platform/web/html';
import type {Html} from '../platform/web/html';
import {
  getPublicPath,
  renderPublicPage,
} from '../platform/web/renderPublicPage';
import {readIn, writeIn} from '../workspaces/enterWorkspace';
import {recordView} from './recordView';
import {renderSigningForm} from './renderSigningForm';

interface Message {
  title: string;
  text: string;
  actions?: Html;
  status?: number;
}

const renderMessagePage = (scope: Scope, {text, actions, ...page}: Message) =>
  renderPublicPage(scope, {
    ...page,
    content: html`<section class="card stack message">
      <h1>${page.title}</h1>
      <p class="muted">${text}</p>
      ${actions}
    </section>`,
  });

function formatPages(fields: SignatureField[]) {
  const pages = [...new Set(fields.map(({page}) => page))].sort(
    (a, b) => a - b,
  );
  const list = new Intl.ListFormat('en-GB').format(pages.map(String));
  return `${pages.length === 1 ? 'page' : 'pages'} ${list}`;
}

function renderDocumentPage(
  scope: WorkspaceScope,
  document: DocumentRow,
  signer: DocumentSigner,
  fileUrl: string,
) {
  const isDue = getSignerStatus(document, signer) === 'due';
  const fields = getSignerFields(document, signer);
  const {pageAspectRatios} = document;
  const instruction = isDue
    ? `Read the document, then choose Sign. Your signature goes on ${formatPages(fields)}.`
    : 'It is not your turn yet. You can read the document now, and we will mail you when those before you have signed.';
  return renderPublicPage(scope, {
    title: document.title,
    script: 'sign.js',
    content: html`<section class="card stack">
        <h1>${document.title}</h1>
        <p class="muted">
          From ${document.senderName} of ${scope.workspace.name}, for
          ${signer.email}
        </p>
        <p class="notice ${isDue ? '' : 'warning'}">${instruction}</p>
        <a class="button link" href="${fileUrl}">Download the PDF</a>
      </section>
      <p id="viewer-status" class="notice" role="status">
        Loading the document…
      </p>
      <div
        id="pages"
        class="stack"
        data-viewer="${JSON.stringify({fileUrl, pageAspectRatios, fields})}"></div>
      ${isDue && renderSigningForm(signer)}`,
  });
}

/** The page behind a mailed link. Opening it records a view and changes nothing else. */
export async function renderSigningPage(request: PublicScope, token: string) {
  const link = await findSigningLink(request, token);
  if (!link) {
    return renderMessagePage(request, {
      status: 404,
      title: 'This link is not valid',
      text: 'Open the link in your mail again, or copy all of it into the address bar.',
    });
  }
  const scope = await readIn(request.services, link.workspaceId);
  const {workspace} = scope;
  if (link.isExpired) {
    return renderMessagePage(scope, {
      status: 410,
      title: 'This link has expired',
      text: `Look for a newer mail, or ask ${workspace.name} to send you a new link.`,
    });
  }
  const document = await documents.get(scope, link.documentId);
  if (document.status === 'cancelled') {
    return renderMessagePage(scope, {
      status: 410,
      title: 'This document was cancelled',
      text: describeCancellation(document, workspace.name),
    });
  }
  const fileUrl = getPublicPath(
    scope,
    pathOf(routes.downloadLinkedDocument, {token}),
  );
  if (document.status === 'completed') {
    const checkUrl = getPublicPath(scope, routes.getCheckPage.path);
    return renderMessagePage(scope, {
      title: 'Everyone has signed',
      text: `“${document.title}” is completed and sealed. Keep a copy for your records.`,
      actions: html`<a class="button" href="${fileUrl}"
          >Download completed PDF</a
        >
        <a class="button link" href="${checkUrl}">Check a PDF</a>`,
    });
  }
  const signer = document.signers.find(({id}) => id === link.signerId)!;
  if (signer.signedAt) {
    return renderMessagePage(scope, {
      title: 'You have signed',
      text: `Thank you. We will mail you the sealed copy of “${document.title}” when it is completed.`,
      actions: html`<a class="button outline" href="${fileUrl}"
        >Download the PDF</a
      >`,
    });
  }
  await writeIn(request.services, workspace.id, request.actor, tx =>
    recordView(tx, document.id, signer.id),
  );
  return renderDocumentPage(scope, document, signer, fileUrl);
}
