import type {InferType} from 'yup';
import {is, record} from '../wire';

export const postKinds = ['wall', 'announcement', 'event'] as const;
export type PostKind = (typeof postKinds)[number];

export const postStatuses = ['draft', 'published'] as const;
export type PostStatus = (typeof postStatuses)[number];

export const mailAudiences = ['nobody', 'everyone', 'units'] as const;
export type MailAudience = (typeof mailAudiences)[number];

export const postRecord = record({
  workspaceId: is.id,
  kind: is.oneOf(postKinds),
  title: is.text,
  body: is.text,
  eventAt: is.instant.nullable(),
  venue: is.text.nullable(),
  capacity: is.integer.nullable(),
  regDeadline: is.instant.nullable(),
  imageUrl: is.text.nullable(),
  status: is.oneOf(postStatuses),
  /** The time of first publication. */
  publishedAt: is.instant.nullable(),
  archived: is.flag,
  registeredCount: is.integer,
  /** The active registration of the caller's linked person. */
  ownRegistration: is
    .shape({id: is.id, version: is.integer, attended: is.flag})
    .nullable(),
});
export type Post = InferType<typeof postRecord>;

const postDelivery = is.shape({
  units: is.listOf(is.shape({id: is.id, label: is.text})),
  recipientCount: is.integer,
  sentCount: is.integer,
  failingCount: is.integer,
  heldCount: is.integer,
});
export type PostDelivery = InferType<typeof postDelivery>;

/** The added fields are omitted for the `member` role. */
export const postDetailRecord = postRecord.shape({
  mailAudience: is.oneOf(mailAudiences).optional(),
  mailUnitIds: is.listOf(is.id).optional(),
  delivery: postDelivery.default(undefined).optional(),
  attendedCount: is.integer.optional(),
});
export type PostDetail = InferType<typeof postDetailRecord>;
