import {sql} from 'kysely';
import {isNotVoid} from '../billing/invoiceConditions';
import {invoiceContacts} from '../billing/invoiceContacts';
import {queryInvoices} from '../billing/invoiceQueries';
import {payments} from '../billing/paymentQueries';
import {defineLetter} from '../outbox/letters';
import {equals} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {Letter} from '../platform/mail/renderLetter';
import type {Write} from '../platform/scopes';
import {buildInvoiceDocument} from './buildInvoiceDocument';
import {buildReceiptDocument} from './buildReceiptDocument';
import {buildStatementDocument} from './buildStatementDocument';
import {renderBillingPdf} from './renderBillingPdf';
import type {BillingDocument} from './renderBillingPdf';

// Each letter is dropped if its recipient moved out after it was queued.

const hasContact = (email: string): Condition =>
  sql`${invoiceContacts}::jsonb @> ${JSON.stringify([{email}])}::jsonb`;

const findInvoice = (tx: Write, conditions: Condition[]) =>
  queryInvoices(tx)
    .select('id')
    .where(eb => eb.and(conditions))
    .limit(1)
    .executeTakeFirst();

const buildLetter = async (
  tx: Write,
  document: BillingDocument,
): Promise<Letter> => ({
  subject: `${document.kind} ${document.number} from ${tx.workspace.name}`,
  paragraphs: [document.summary],
  attachments: [await renderBillingPdf(tx, document)],
});

export const invoiceLetter = defineLetter(
  'invoice',
  async (tx, invoiceId, recipient) => {
    const invoice = await findInvoice(tx, [
      equals('id', invoiceId),
      isNotVoid,
      hasContact(recipient),
    ]);
    return (
      invoice && buildLetter(tx, await buildInvoiceDocument(tx, invoiceId))
    );
  },
);

export const receiptLetter = defineLetter(
  'receipt',
  async (tx, paymentId, recipient) => {
    const {invoiceId} = await payments.get(tx, paymentId);
    const invoice = await findInvoice(tx, [
      equals('id', invoiceId),
      hasContact(recipient),
    ]);
    return (
      invoice && buildLetter(tx, await buildReceiptDocument(tx, paymentId))
    );
  },
);

/** A resident's statement covers only the invoices issued since they moved in. */
export const statementLetter = defineLetter(
  'statement',
  async (tx, id, recipient) => {
    const {debtorId, startsOn, endsOn} = await tx.db
      .selectFrom('statementMailings')
      .selectAll()
      .where(eb => eb.and({workspaceId: tx.workspace.id, id}))
      .executeTakeFirstOrThrow();
    const isOwnInvoice = hasContact(recipient);
    const range = {from: startsOn ?? undefined, to: endsOn};
    const invoice = await findInvoice(tx, [
      equals('debtorId', debtorId),
      isOwnInvoice,
    ]);
    return (
      invoice &&
      buildLetter(
        tx,
        await buildStatementDocument(tx, debtorId, range, isOwnInvoice),
      )
    );
  },
);
