import type {InferType} from 'yup';
import {field, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {alertPermissions} from './kinds';
import type {AlertKind} from './kinds';

/** The unread count stops here, so that its cost does not grow with the backlog. */
export const MAX_UNREAD_COUNT = 100;

export const alertKinds = Object.keys(alertPermissions) as AlertKind[];

export const alertRecord = is.shape({
  id: is.id,
  userId: is.id,
  workspaceId: is.id,
  workspaceName: is.text,
  kind: is.oneOf(alertKinds),
  entityId: is.id,
  title: is.text,
  body: is.text,
  read: is.flag,
  at: is.instant,
});
export type Alert = InferType<typeof alertRecord>;

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'List your alerts from every workspace, newest first',
    access: 'signedIn',
    topics: ['alerts'],
    query: listQuery({read: filter.flag, workspaceId: filter.id}),
    reply: pageOf(alertRecord),
  },
  countUnreadAlerts: {
    method: 'GET',
    path: '/alerts/unread-count',
    summary: `Count your unread alerts, up to ${MAX_UNREAD_COUNT}`,
    access: 'signedIn',
    topics: ['alerts'],
    reply: is.shape({count: is.integer}),
  },
  getAlert: {
    method: 'GET',
    path: '/alerts/:id',
    summary: 'Read one of your alerts',
    access: 'signedIn',
    topics: ['alerts'],
    reply: alertRecord,
  },
  updateAlert: {
    method: 'PATCH',
    path: '/alerts/:id',
    summary: 'Mark an alert read or unread',
    access: 'signedIn',
    topics: ['alerts'],
    body: field.shape({read: field.flag}),
    reply: alertRecord,
  },
  markAllAlertsRead: {
    method: 'POST',
    path: '/alerts/read-all',
    summary: 'Mark all your alerts read',
    access: 'signedIn',
    topics: ['alerts'],
  },
} as const satisfies RouteTable;
