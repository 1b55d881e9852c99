import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {markThreadRead} from './markThreadRead';
import {getThread, listMessages, listThreads} from './queries';
import {messageLetter, sendMessage} from './sendMessage';

export const messagesDomain: Domain = {
  jobs: [messageLetter],
  handlers: [
    handle(routes.listThreads, (scope, {query}) => listThreads(scope, query)),

    handle(routes.getThread, (scope, {id}) => getThread(scope, id)),

    handle(routes.listMessages, (scope, {id, query}) =>
      listMessages(scope, id, query),
    ),

    handle(routes.sendMessage, (tx, {id, body}) =>
      sendMessage(tx, id, body.text),
    ),

    handle(routes.markThreadRead, (tx, {id, body}) =>
      markThreadRead(tx, id, body.messageId),
    ),
  ],
};
