import {W, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {messageRecord, threadRecord} from './records';

export const MAX_MESSAGE_LENGTH = 4000;

export const messageRoutes = {
  listThreads: {
    method: 'GET',
    path: `${W}/threads`,
    summary: 'List message threads, most recently active first',
    access: 'messages:readOwn',
    topics: ['messages', 'people'],
    query: listQuery({unread: filter.flag}),
    reply: pageOf(threadRecord),
  },
  getThread: {
    method: 'GET',
    path: `${W}/threads/:id`,
    summary: 'Read a thread; `id` is the person’s id',
    access: 'messages:readOwn',
    topics: ['messages', 'people'],
    reply: threadRecord,
  },
  listMessages: {
    method: 'GET',
    path: `${W}/threads/:id/messages`,
    summary: 'List the messages of a thread, newest first',
    access: 'messages:readOwn',
    topics: ['messages'],
    query: listQuery({}),
    reply: pageOf(messageRecord),
  },
  sendMessage: {
    method: 'POST',
    path: `${W}/threads/:id/messages`,
    summary: 'Send a message; one from the office is also mailed',
    access: 'messages:workOwn',
    topics: ['messages'],
    body: field.shape({text: field.text(MAX_MESSAGE_LENGTH)}),
    reply: messageRecord,
  },
  markThreadRead: {
    method: 'POST',
    path: `${W}/threads/:id/read`,
    summary: 'Mark a thread as read; messages after `messageId` stay unread',
    access: 'messages:workOwn',
    topics: ['messages'],
    body: field.shape({messageId: field.id}),
    reply: threadRecord,
  },
} as const satisfies RouteTable;
