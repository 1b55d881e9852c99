import {routes} from '@hallkeep/contract';
import {readSnapshot} from '../platform/database/readSnapshot';
import type {Domain} from '../platform/Domain';
import {handle, withPreparation} from '../platform/http/handle';
import {attachment} from '../platform/http/rawReply';
import type {WorkspaceScope} from '../platform/scopes';
import {sealAuditLog} from '../seals/sealAuditLog';
import {buildInvoiceDocument} from './buildInvoiceDocument';
import {buildReceiptDocument} from './buildReceiptDocument';
import {buildStatementDocument} from './buildStatementDocument';
import {invoiceLetter, receiptLetter, statementLetter} from './letters';
import {mailBillingRun} from './mailBillingRun';
import {mailInvoice, mailReceipt, mailStatement} from './mailDocuments';
import {renderBillingPdf} from './renderBillingPdf';
import type {BillingDocument} from './renderBillingPdf';

async function downloadPdf(
  scope: WorkspaceScope,
  buildDocument: (snapshot: WorkspaceScope) => Promise<BillingDocument>,
) {
  const document = await readSnapshot(scope.db, db =>
    buildDocument({...scope, db}),
  );
  const {filename, content} = await renderBillingPdf(scope, document);
  return attachment(filename, content);
}

/** Seals the log before the handler runs, so that a receipt's seal covers its own payment. */
const withFreshSeal = withPreparation(({services}) => sealAuditLog(services));

export const billingPdfsDomain: Domain = {
  jobs: [invoiceLetter, receiptLetter, statementLetter],
  handlers: [
    handle(routes.downloadInvoice, (scope, {id}) =>
      downloadPdf(scope, snapshot => buildInvoiceDocument(snapshot, id)),
    ),
    withFreshSeal(
      handle(routes.downloadReceipt, (scope, {id}) =>
        downloadPdf(scope, snapshot => buildReceiptDocument(snapshot, id)),
      ),
    ),
    handle(routes.downloadStatement, (scope, {id, query}) =>
      downloadPdf(scope, snapshot =>
        buildStatementDocument(snapshot, id, query),
      ),
    ),
    handle(routes.mailInvoice, (tx, {id}) => mailInvoice(tx, id)),
    withFreshSeal(
      handle(routes.mailReceipt, (tx, {id}) => mailReceipt(tx, id)),
    ),
    handle(routes.mailStatement, (tx, {id, body}) =>
      mailStatement(tx, id, body),
    ),
    handle(routes.mailBillingRun, (tx, {id}) => mailBillingRun(tx, id)),
  ],
};
