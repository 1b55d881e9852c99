import type {InferType} from 'yup';
import {W, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';

/** `held` waits for the daily cap. */
export const unsentMailStatuses = ['queued', 'held', 'failing'] as const;

/** `dropped` was cancelled, or was obsolete when its job ran. */
export const mailStatuses = [...unsentMailStatuses, 'sent', 'dropped'] as const;
export type MailStatus = (typeof mailStatuses)[number];

const mailErrors = [
  'recipient_refused',
  'message_refused',
  'server_unavailable',
] as const;
export type MailError = (typeof mailErrors)[number];

const mailRecord = is.shape({
  id: is.id,
  /** For example `invitation` or `payment_reminder`. */
  kind: is.text,
  recipient: is.text,
  status: is.oneOf(mailStatuses),
  failureCount: is.integer,
  lastError: is.oneOf(mailErrors).nullable(),
  createdAt: is.instant,
});
export type OutgoingMail = InferType<typeof mailRecord>;

export const outboxRoutes = {
  listUnsentMails: {
    method: 'GET',
    path: `${W}/mails`,
    summary: 'List the mail that is not sent yet, newest first',
    access: 'oversight:full',
    topics: ['mail'],
    query: listQuery({status: filter.oneOf(unsentMailStatuses)}),
    reply: pageOf(mailRecord),
  },
  retryAllMails: {
    method: 'POST',
    path: `${W}/mails/retry`,
    summary: 'Retry all failing and held mail now',
    access: 'oversight:full',
    topics: ['mail'],
    reply: is.shape({count: is.integer}),
  },
  retryMail: {
    method: 'POST',
    path: `${W}/mails/:id/retry`,
    summary: 'Retry a mail now',
    access: 'oversight:full',
    topics: ['mail'],
    reply: mailRecord,
  },
  cancelMail: {
    method: 'POST',
    path: `${W}/mails/:id/cancel`,
    summary: 'Cancel a mail that is not sent yet',
    access: 'oversight:full',
    topics: ['mail'],
    reply: mailRecord,
  },
} as const satisfies RouteTable;
