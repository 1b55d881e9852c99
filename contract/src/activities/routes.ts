import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {registrationRecord, registrationStatuses} from './records';

export const activityRoutes = {
  listRegistrations: {
    method: 'GET',
    path: `${W}/posts/:id/registrations`,
    summary: 'List the registrations for an activity by name',
    access: 'activities:readOwn',
    topics: ['activities'],
    query: listQuery({
      status: filter.oneOf(registrationStatuses),
      attended: filter.flag,
    }),
    reply: pageOf(registrationRecord),
  },
  listPersonRegistrations: {
    method: 'GET',
    path: `${W}/people/:id/registrations`,
    summary: 'List a member’s registrations, newest first',
    access: 'activities:readOwn',
    topics: ['activities', 'posts'],
    query: listQuery({}),
    reply: pageOf(registrationRecord),
  },
  getRegistration: {
    method: 'GET',
    path: `${W}/posts/:id/registrations/:registrationId`,
    summary: 'Read a registration',
    access: 'activities:readOwn',
    topics: ['activities'],
    reply: registrationRecord,
  },
  createRegistration: {
    method: 'POST',
    path: `${W}/posts/:id/registrations`,
    summary: 'Register for an activity; `personId` defaults to your own',
    access: 'activities:workOwn',
    topics: ['activities'],
    body: field.shape({personId: field.id.notRequired()}),
    reply: registrationRecord,
  },
  updateRegistration: {
    method: 'PATCH',
    path: `${W}/posts/:id/registrations/:registrationId`,
    summary: 'Change a registration; only the office sets `attended`',
    access: 'activities:workOwn',
    topics: ['activities'],
    body: changesTo({
      status: field.oneOf(registrationStatuses),
      attended: field.flag,
    }),
    reply: registrationRecord,
  },
} as const satisfies RouteTable;
