import {field, is, reasonBody} from '../wire';
import type {RouteTable} from '../wire';
import {documentStatuses} from './records';

const MAX_SIGNATURE_BASE64_LENGTH = 700_000;
const CONSENT_REQUIRED = 'Agree to sign electronically first.';

const statusReply = is.shape({status: is.oneOf(documentStatuses)});

/** The routes behind a mailed link and the check page. None needs an account. */
export const publicDocumentRoutes = {
  getSigningPage: {
    method: 'GET',
    path: '/sign/:token',
    summary: 'Show the signing page of a mailed link',
    access: 'public',
    reply: 'text/html',
  },
  downloadLinkedDocument: {
    method: 'GET',
    path: '/sign/:token/document.pdf',
    summary: 'Download the PDF of a mailed link, sealed once it is completed',
    access: 'public',
    reply: 'application/pdf',
  },
  signDocument: {
    method: 'POST',
    path: '/sign/:token',
    summary: 'Sign with a drawn signature or the typed name',
    access: 'public',
    body: field.shape({
      name: field
        .text(120)
        .matches(/[\p{L}\p{N}]/u, 'Enter your full name.')
        .required('Enter your full name.'),
      consent: field.flag.isTrue(CONSENT_REQUIRED).required(CONSENT_REQUIRED),
      signaturePng: field.text(MAX_SIGNATURE_BASE64_LENGTH).notRequired(),
    }),
    reply: statusReply,
  },
  declineDocument: {
    method: 'POST',
    path: '/sign/:token/decline',
    summary: 'Decline to sign, which cancels the document',
    access: 'public',
    body: reasonBody,
    reply: statusReply,
  },
  getCheckPage: {
    method: 'GET',
    path: '/check',
    summary: 'Show the page that checks a completed PDF',
    access: 'public',
    reply: 'text/html',
  },
  checkDocumentHash: {
    method: 'POST',
    path: '/check/document',
    summary: 'Find the completed document that has a SHA-256 hash',
    access: 'public',
    body: field.shape({
      hash: field
        .text(64)
        .matches(/^[\da-f]{64}$/, 'Send a SHA-256 hash in lower-case hex.'),
    }),
    reply: is.shape({
      match: is
        .shape({
          workspaceName: is.text,
          completedAt: is.instant,
          signerCount: is.integer,
        })
        .nullable(),
    }),
  },
} as const satisfies RouteTable;
