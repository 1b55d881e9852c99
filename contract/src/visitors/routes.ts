import {
  W,
  buildStatusChangeBody,
  changesTo,
  field,
  filter,
  is,
  listQuery,
  pageOf,
} from '../wire';
import type {RouteTable} from '../wire';
import {visitorRecord, visitorStatuses, visitorSummary} from './records';

/** Keeps the stored roster below Android's limit of about 2 MB for one value. */
export const MAX_ROSTER_SIZE = 3000;

const visitorFields = {
  unitId: field.id,
  name: field.text(120),
  expectedDate: field.day,
  plate: field.text(20).notRequired(),
};

export const visitorRoutes = {
  listVisitors: {
    method: 'GET',
    path: `${W}/visitors`,
    summary: 'List visitors, latest expected day first',
    access: 'visitors:readOwn',
    topics: ['visitors'],
    query: listQuery({
      status: filter.oneOf(visitorStatuses),
      unitId: filter.id,
      expectedDate: filter.day,
      from: filter.day,
      to: filter.day,
    }),
    reply: pageOf(visitorRecord),
  },
  getGateRoster: {
    method: 'GET',
    path: `${W}/visitors/roster`,
    summary: 'Read the visitors of today and tomorrow, and those inside',
    access: 'visitors:read',
    topics: ['visitors'],
    reply: is.shape({visitors: is.listOf(visitorSummary)}),
  },
  listUnitLabels: {
    method: 'GET',
    path: `${W}/unit-labels`,
    summary: 'Look up the unit that a visitor is for',
    access: 'visitors:read',
    topics: ['units'],
    query: listQuery({}),
    reply: pageOf(is.shape({id: is.id, label: is.text})),
  },
  getVisitor: {
    method: 'GET',
    path: `${W}/visitors/:id`,
    summary: 'Read a visitor',
    access: 'visitors:readOwn',
    topics: ['visitors'],
    reply: visitorRecord,
  },
  createVisitor: {
    method: 'POST',
    path: `${W}/visitors`,
    summary: 'Register a visitor; `walkIn` also approves them',
    access: 'visitors:workOwn',
    topics: ['visitors'],
    body: field.shape({...visitorFields, walkIn: field.flag.optional()}),
    reply: visitorRecord,
  },
  updateVisitor: {
    method: 'PATCH',
    path: `${W}/visitors/:id`,
    summary:
      'Correct a visitor; moving a visit to today or earlier needs a manager',
    access: 'visitors:work',
    topics: ['visitors'],
    body: changesTo(visitorFields),
    reply: visitorRecord,
  },
  setVisitorStatus: {
    method: 'POST',
    path: `${W}/visitors/:id/status`,
    summary: 'Decide on a visitor; a resident may only cancel',
    access: 'visitors:workOwn',
    topics: ['visitors'],
    body: buildStatusChangeBody(visitorStatuses).shape({
      /** The device's time of a decision that was queued. */
      decidedAt: field.instant.optional(),
    }),
    reply: visitorRecord,
  },
} as const satisfies RouteTable;
