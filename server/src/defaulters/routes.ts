import {can, routes} from '@hallkeep/contract';
import {invoiceContacts} from '../billing/invoiceContacts';
import {invoices, queryInvoices} from '../billing/invoiceQueries';
import {notFound, notPermitted} from '../platform/AppError';
import {readPage} from '../platform/database/paging';
import {matches} from '../platform/database/search';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {
  followUps,
  getBandTotals,
  listDefaulters,
  selectReminders,
} from './queries';
import {reminderLetter} from './reminderLetter';
import {remindBand, remindInvoice} from './sendReminders';

export const defaultersDomain: Domain = {
  jobs: [reminderLetter],
  handlers: [
    handle(routes.listDefaulters, (scope, {query}) =>
      listDefaulters(scope, query),
    ),

    handle(routes.getBandTotals, async scope => ({
      bands: await getBandTotals(scope),
    })),

    handle(routes.remindBand, (tx, {body}) => remindBand(tx, body.band)),

    handle(routes.remindInvoice, (tx, {id}) => remindInvoice(tx, id)),

    handle(routes.listReminders, async (scope, {id, query}) => {
      await invoices.get(scope, id);
      return readPage(
        selectReminders(scope).where('invoiceId', '=', id),
        query,
        {createdAt: 'createdAt'},
        'desc',
      );
    }),

    handle(routes.listInvoiceContacts, async (scope, {id}) => {
      const {items} = await queryInvoices(scope)
        .select(invoiceContacts.as('items'))
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('invoice'));
      return {items, nextCursor: null};
    }),

    handle(routes.listFollowUps, async (scope, {id, query}) => {
      await invoices.get(scope, id);
      return readPage(
        followUps
          .select(scope)
          .where('invoiceId', '=', id)
          .where(matches(query.q, 'note')),
        query,
        {id: 'id'},
        'desc',
      );
    }),

    handle(routes.createFollowUp, (tx, {id, body}) =>
      followUps.insert(tx, {
        ...body,
        invoiceId: id,
        byUserId: tx.caller.userId,
      }),
    ),

    handle(routes.deleteFollowUp, async (tx, {id}) => {
      const {byUserId} = await followUps.get(tx, id);
      if (byUserId !== tx.caller.userId && !can(tx.caller, 'invoices:full')) {
        throw notPermitted();
      }
      await followUps.remove(tx, id);
    }),
  ],
};
