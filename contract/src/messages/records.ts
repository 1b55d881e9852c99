import type {InferType} from 'yup';
import {is, record} from '../wire';

export const messageSenders = ['office', 'person'] as const;
export type MessageSender = (typeof messageSenders)[number];

export const messageRecord = record({
  personId: is.id,
  sender: is.oneOf(messageSenders),
  /** The office user who wrote it. Null for the `member` role. */
  authorName: is.text.nullable(),
  text: is.text,
});
export type Message = InferType<typeof messageRecord>;

export const threadRecord = is.shape({
  /** The id of the person: each has exactly one thread. */
  id: is.id,
  personName: is.text,
  email: is.text.nullable(),
  unitLabels: is.text.nullable(),
  /** Whether the person has an e-mail address or an active account. */
  reachable: is.flag,
  lastMessageAt: is.instant.nullable(),
  lastSender: is.oneOf(messageSenders).nullable(),
  preview: is.text.nullable(),
  /** Messages that the caller's side has not read. */
  unreadCount: is.integer,
});
export type Thread = InferType<typeof threadRecord>;
