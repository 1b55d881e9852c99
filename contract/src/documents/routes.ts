import {W, changesTo, field, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {
  documentRecord,
  documentStatuses,
  documentSummaryRecord,
  signatureRequestRecord,
  trailEntryRecord,
} from './records';

export const MAX_DOCUMENT_MB = 20;
export const MAX_DOCUMENT_TITLE_LENGTH = 200;
export const MAX_SIGNERS = 30;
const MAX_SIGNATURE_FIELDS = 300;
export const MIN_FIELD_SIZE = 0.01;

const title = field.text(MAX_DOCUMENT_TITLE_LENGTH);
const fieldSize = field.fraction.min(
  MIN_FIELD_SIZE,
  'This field is too small.',
);

export const signerFields = {
  email: field.email,
  name: field.text(120).notRequired(),
};

const draftFields = {
  title,
  signers: field.listOf(
    field.shape({...signerFields, order: field.integer(0, 1000)}),
    MAX_SIGNERS,
  ),
  fields: field.listOf(
    field.shape({
      signerIdx: field.integer(0, MAX_SIGNERS - 1),
      page: field.integer(1, 1_000_000),
      x: field.fraction,
      y: field.fraction,
      width: fieldSize,
      height: fieldSize,
    }),
    MAX_SIGNATURE_FIELDS,
  ),
};

const documentRead = {
  method: 'GET',
  access: 'documents:readOwn',
  topics: ['documents'],
} as const;

const documentWrite = {
  method: 'POST',
  access: 'documents:work',
  topics: ['documents'],
  reply: documentRecord,
} as const;

export const documentRoutes = {
  listDocuments: {
    ...documentRead,
    path: `${W}/documents`,
    summary: 'List documents, newest first',
    query: listQuery({
      status: filter.oneOf(documentStatuses),
      outForSigning: filter.flag,
    }),
    reply: pageOf(documentSummaryRecord),
  },
  getDocument: {
    ...documentRead,
    path: `${W}/documents/:id`,
    summary: 'Read a document',
    reply: documentRecord,
  },
  listDocumentTrail: {
    ...documentRead,
    path: `${W}/documents/:id/trail`,
    summary: "List a document's audit trail, oldest first",
    query: listQuery({}),
    reply: pageOf(trailEntryRecord),
  },
  downloadOriginalDocument: {
    ...documentRead,
    path: `${W}/documents/:id/original.pdf`,
    summary: 'Download a document as it was uploaded',
    reply: 'application/pdf',
  },
  downloadCompletedDocument: {
    ...documentRead,
    path: `${W}/documents/:id/completed.pdf`,
    summary: 'Download a signed and sealed document',
    reply: 'application/pdf',
  },
  downloadSignatureImage: {
    ...documentRead,
    path: `${W}/documents/:id/signers/:signerId/signature.png`,
    summary: 'Download a drawn signature',
    access: 'documents:read',
    reply: 'image/png',
  },
  getSignatureRequest: {
    ...documentRead,
    path: `${W}/documents/:id/signature-request`,
    summary: "Read the caller's own part in a document",
    access: 'anyRole',
    reply: signatureRequestRecord,
  },
  createDocument: {
    ...documentWrite,
    path: `${W}/documents`,
    summary: 'Upload a PDF as a draft',
    body: field.shape({title}),
    upload: {maxBytes: MAX_DOCUMENT_MB * 2 ** 20},
  },
  updateDocument: {
    ...documentWrite,
    method: 'PATCH',
    path: `${W}/documents/:id`,
    summary: "Change a draft's title, signers or fields",
    body: changesTo(draftFields),
  },
  deleteDocument: {
    method: 'DELETE',
    path: `${W}/documents/:id`,
    summary: 'Delete a draft',
    access: 'documents:work',
    topics: ['documents'],
  },
  copyDocument: {
    ...documentWrite,
    path: `${W}/documents/:id/copy`,
    summary: "Start a draft with a document's file, signers and fields",
  },
  sendDocument: {
    ...documentWrite,
    path: `${W}/documents/:id/send`,
    summary: 'Send a draft to its signers',
    body: field.shape({version: field.version.optional()}),
  },
  cancelDocument: {
    ...documentWrite,
    path: `${W}/documents/:id/cancel`,
    summary: 'Cancel a document before it is completed',
    body: field.shape({
      reason: field.text(500).notRequired(),
      version: field.version.optional(),
    }),
  },
  remindSigner: {
    ...documentWrite,
    path: `${W}/documents/:id/reminders`,
    summary: 'Remind the signer whose turn it is',
  },
  replaceSigningLink: {
    ...documentWrite,
    path: `${W}/documents/:id/signers/:signerId/link`,
    summary: "Revoke a signer's links and mail a new one",
  },
  // Outside the workspace prefix, where an idempotent reply would store the link.
  createOwnSigningLink: {
    method: 'POST',
    path: '/me/signing-links',
    summary: 'Get a signing link for a document that lists the caller',
    access: 'signedIn',
    body: field.shape({workspaceId: field.id, documentId: field.id}),
    reply: is.shape({url: is.text}),
  },
} as const satisfies RouteTable;
