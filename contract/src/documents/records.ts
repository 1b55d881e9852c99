import type {InferType} from 'yup';
import {is, record} from '../wire';

export const documentStatuses = [
  'drafted',
  'pending',
  'signed',
  'completed',
  'cancelled',
] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

/** A box in fractions of the displayed page, from its top left. Pages count from 1. */
const signatureFieldRecord = is.shape({
  /** An index into the document's `signers`. */
  signerIdx: is.integer,
  page: is.integer,
  x: is.number,
  y: is.number,
  width: is.number,
  height: is.number,
});
export type SignatureField = InferType<typeof signatureFieldRecord>;

const signerRecord = is.shape({
  id: is.id,
  /** Null when a member reads another signer. */
  email: is.text.nullable(),
  /** As the sender entered it. */
  name: is.text.nullable(),
  /** The signed name, or else `name`, or else `email`. */
  displayName: is.text,
  order: is.integer,
  viewedAt: is.instant.nullable(),
  remindedAt: is.instant.nullable(),
  signedAt: is.instant.nullable(),
  declinedAt: is.instant.nullable(),
  signatureImageUrl: is.text.nullable(),
});
export type DocumentSigner = InferType<typeof signerRecord>;

export const documentSummaryRecord = record({
  workspaceId: is.id,
  title: is.text,
  status: is.oneOf(documentStatuses),
  fileUrl: is.text,
  fileHash: is.text,
  completedHash: is.text.nullable(),
  /** The stored original no longer matches `fileHash`, which blocks completion. */
  hashMismatch: is.flag,
  signers: is.listOf(signerRecord),
  fields: is.listOf(signatureFieldRecord),
  sentAt: is.instant.nullable(),
  completedAt: is.instant.nullable(),
  cancelReason: is.text.nullable(),
});
export type DocumentSummary = InferType<typeof documentSummaryRecord>;

export const documentRecord = documentSummaryRecord.shape({
  fileName: is.text,
  /** True for the minutes of a meeting. */
  isMinutes: is.flag,
  senderName: is.text.nullable(),
  /** Width divided by height, for each page as displayed. */
  pageAspectRatios: is.listOf(is.number),
});
export type DocumentDetail = InferType<typeof documentRecord>;

export const trailActions = [
  'create',
  'sent',
  'viewed',
  'signed',
  'declined',
  'reminded',
  'link_replaced',
  'cancelled',
  'hash_mismatch',
  'completed',
] as const;
export type TrailAction = (typeof trailActions)[number];

export const trailEntryRecord = is.shape({
  id: is.text,
  action: is.oneOf(trailActions),
  at: is.instant,
  actorName: is.text.nullable(),
  signerEmail: is.text.nullable(),
  reason: is.text.nullable(),
  /** Null for members. */
  ip: is.text.nullable(),
});
export type TrailEntry = InferType<typeof trailEntryRecord>;

/** `due` means that it is this signer's turn. */
export const signerStatuses = [
  'waiting',
  'due',
  'signed',
  'declined',
  'cancelled',
] as const;
export type SignerStatus = (typeof signerStatuses)[number];

/** What a signer of any role may know about a document. */
export const signatureRequestRecord = is.shape({
  id: is.id,
  title: is.text,
  status: is.oneOf(documentStatuses),
  signerStatus: is.oneOf(signerStatuses),
  senderName: is.text.nullable(),
  sentAt: is.instant.nullable(),
});
