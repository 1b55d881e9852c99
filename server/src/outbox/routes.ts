import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {cancelMail, retryAllMails, retryMail} from './manageMails';
import {listUnsentMails} from './queries';

export const outboxDomain: Domain = {
  handlers: [
    handle(routes.listUnsentMails, (scope, {query}) =>
      listUnsentMails(scope, query),
    ),

    handle(routes.retryAllMails, retryAllMails),

    handle(routes.retryMail, (tx, {id}) => retryMail(tx, id)),

    handle(routes.cancelMail, (tx, {id}) => cancelMail(tx, id)),
  ],
};
