import type {InferType} from 'yup';
import {W, field, filter, is, listQuery, pageOf, record} from '../wire';
import type {RouteTable} from '../wire';
import {ageingBands} from './ageing';
import {invoiceRecord} from './invoices';

export const REMINDER_INTERVAL_HOURS = 24;

const defaulterRecord = invoiceRecord.shape({
  daysOverdue: is.integer,
  band: is.oneOf(ageingBands),
  lastRemindedAt: is.instant.nullable(),
  lastNote: is.text.nullable(),
});
export type Defaulter = InferType<typeof defaulterRecord>;

const bandTotalRecord = is.shape({
  band: is.oneOf(ageingBands),
  invoiceCount: is.integer,
  outstandingMinor: is.integer,
});
export type BandTotal = InferType<typeof bandTotalRecord>;

/** The invoiced person, or a current resident who had moved in by the issue date. */
const invoiceContactRecord = is.shape({
  id: is.id,
  name: is.text,
  email: is.text.nullable(),
  phone: is.text.nullable(),
});
export type InvoiceContact = InferType<typeof invoiceContactRecord>;

const reminderRecord = record({
  invoiceId: is.id,
  /** Empty if no contact has an e-mail address. */
  recipients: is.listOf(is.text),
});
export type Reminder = InferType<typeof reminderRecord>;

/** A debtor with no e-mail address. */
export const unreachableDebtorRecord = is.shape({
  id: is.id,
  name: is.text,
  contacts: is.listOf(invoiceContactRecord),
});
export type UnreachableDebtor = InferType<typeof unreachableDebtorRecord>;

const followUpRecord = record({
  invoiceId: is.id,
  note: is.text,
  byUserId: is.id,
  byUserName: is.text.nullable(),
  at: is.instant,
});
export type FollowUp = InferType<typeof followUpRecord>;

// An unescaped `+` in a query string decodes to a space.
const bandFilter = filter
  .oneOf(ageingBands)
  .transform((band: unknown) => (band === '90 ' ? '90+' : band));

export const defaulterRoutes = {
  listDefaulters: {
    method: 'GET',
    path: `${W}/defaulters`,
    summary: 'List overdue invoices, longest overdue first',
    access: 'invoices:read',
    topics: ['invoices'],
    query: listQuery({band: bandFilter}),
    reply: pageOf(defaulterRecord),
  },
  getBandTotals: {
    method: 'GET',
    path: `${W}/defaulters/totals`,
    summary: 'Total the overdue invoices of each ageing band',
    access: 'invoices:read',
    topics: ['invoices'],
    reply: is.shape({bands: is.listOf(bandTotalRecord)}),
  },
  remindBand: {
    method: 'POST',
    path: `${W}/defaulters/reminders`,
    summary:
      'Remind the debtors of an ageing band; without `band`, of all bands',
    access: 'invoices:work',
    topics: ['invoices'],
    body: field.shape({band: field.oneOf(ageingBands).optional()}),
    reply: is.shape({
      remindedInvoiceCount: is.integer,
      /** Invoices left out because of `REMINDER_INTERVAL_HOURS`. */
      skippedInvoiceCount: is.integer,
      mailCount: is.integer,
      unreachableDebtors: is.listOf(unreachableDebtorRecord),
    }),
  },
  remindInvoice: {
    method: 'POST',
    path: `${W}/invoices/:id/reminders`,
    summary: 'Send a reminder for an overdue invoice',
    access: 'invoices:work',
    topics: ['invoices'],
    reply: reminderRecord.shape({
      unreachableDebtors: is.listOf(unreachableDebtorRecord),
    }),
  },
  listReminders: {
    method: 'GET',
    path: `${W}/invoices/:id/reminders`,
    summary: 'List the reminders of an invoice, newest first',
    access: 'invoices:read',
    topics: ['invoices'],
    query: listQuery({}),
    reply: pageOf(reminderRecord),
  },
  listInvoiceContacts: {
    method: 'GET',
    path: `${W}/invoices/:id/contacts`,
    summary: 'List the people to contact about an invoice',
    access: 'invoices:read',
    topics: ['people', 'units'],
    reply: pageOf(invoiceContactRecord),
  },
  listFollowUps: {
    method: 'GET',
    path: `${W}/invoices/:id/follow-ups`,
    summary: 'List the follow-up notes of an invoice, newest first',
    access: 'invoices:read',
    topics: ['invoices'],
    query: listQuery({}),
    reply: pageOf(followUpRecord),
  },
  createFollowUp: {
    method: 'POST',
    path: `${W}/invoices/:id/follow-ups`,
    summary: 'Add a follow-up note',
    access: 'invoices:work',
    topics: ['invoices'],
    body: field.shape({note: field.text(2000)}),
    reply: followUpRecord,
  },
  deleteFollowUp: {
    method: 'DELETE',
    path: `${W}/follow-ups/:id`,
    summary: 'Delete a follow-up note; staff may delete only their own',
    access: 'invoices:work',
    topics: ['invoices'],
  },
} as const satisfies RouteTable;
