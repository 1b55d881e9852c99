import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {assertInvoiceOpen} from './assertInvoiceOpen';
import {createInvoice} from './createInvoices';
import {getDebtor, listStatementLines} from './debtorQueries';
import {invoices, listInvoices} from './invoiceQueries';
import {listPayments, payments} from './paymentQueries';
import {recordLumpSum} from './recordLumpSum';
import {recordPayment} from './recordPayments';
import {reversePayment} from './reversePayment';
import {voidInvoice} from './voidInvoices';

export const billingDomain: Domain = {
  handlers: [
    handle(routes.listInvoices, (scope, {query}) => listInvoices(scope, query)),

    handle(routes.getInvoice, (scope, {id}) => invoices.get(scope, id)),

    handle(routes.createInvoice, (tx, {body}) => createInvoice(tx, body)),

    handle(routes.updateInvoice, async (tx, {id, body}) => {
      const invoice = await invoices.patch(tx, id, body);
      assertInvoiceOpen(invoice);
      tx.announce('invoices', [invoice.debtorId]);
      return invoice;
    }),

    handle(routes.voidInvoice, (tx, {id, body}) =>
      voidInvoice(tx, id, body.reason),
    ),

    handle(routes.listPayments, (scope, {query}) => listPayments(scope, query)),

    handle(routes.listInvoicePayments, async (scope, {id, query}) => {
      await invoices.get(scope, id);
      return listPayments(scope, {...query, invoiceId: id});
    }),

    handle(routes.getPayment, (scope, {id}) => payments.get(scope, id)),

    handle(routes.recordPayment, (tx, {id, body}) =>
      recordPayment(tx, {...body, invoiceId: id}),
    ),

    handle(routes.reversePayment, (tx, {id, body}) =>
      reversePayment(tx, id, body.reason),
    ),

    handle(routes.getDebtor, (scope, {id}) => getDebtor(scope, id)),

    handle(routes.listStatementLines, (scope, {id, query}) =>
      listStatementLines(scope, id, query),
    ),

    handle(routes.recordLumpSum, (tx, {id, body}) =>
      recordLumpSum(tx, id, body),
    ),
  ],
};
