import {roles} from '../access';
import {relations} from '../units';
import {W, changesTo, field, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {personRecord, personStatuses} from './records';

const MAX_APPROVALS = 20_000;

export const personFields = {
  name: field.text(120),
  email: field.email.notRequired(),
  phone: field
    .text(40)
    .matches(/\d.*\d.*\d/, 'Enter a phone number.')
    .notRequired(),
  joinedAt: field.day.optional(),
  status: field.oneOf(personStatuses).optional(),
  unitId: field.id.notRequired(),
  relation: field.oneOf(relations).optional(),
};

export const peopleRoutes = {
  listPeople: {
    method: 'GET',
    path: `${W}/people`,
    summary: 'List customers, residents or members by name',
    access: 'people:readOwn',
    topics: ['people', 'loyalty'],
    query: listQuery({
      status: filter.oneOf(personStatuses),
      unitId: filter.id,
      tierId: filter.id,
      archived: filter.flag,
      role: filter.oneOf(roles),
      hasEmail: filter.flag,
      /** The person is waiting, or their membership is. */
      needsApproval: filter.flag,
      joinedFrom: filter.day,
      joinedTo: filter.day,
      /** Includes archived people unless `archived` is set. */
      leftFrom: filter.day,
      leftTo: filter.day,
    }),
    reply: pageOf(personRecord),
  },
  getPerson: {
    method: 'GET',
    path: `${W}/people/:id`,
    summary: 'Read a person',
    access: 'people:readOwn',
    topics: ['people', 'loyalty'],
    reply: personRecord,
  },
  createPerson: {
    method: 'POST',
    path: `${W}/people`,
    summary: 'Add a person; `unitId` moves them in, `inviteAs` invites them',
    access: 'people:work',
    topics: ['people', 'units', 'memberships'],
    body: field.shape({
      ...personFields,
      inviteAs: field.oneOf(roles).notRequired(),
    }),
    reply: personRecord,
  },
  updatePerson: {
    method: 'PATCH',
    path: `${W}/people/:id`,
    summary: 'Change or archive a person; another `unitId` moves them today',
    access: 'people:work',
    topics: ['people', 'units', 'memberships'],
    body: changesTo({...personFields, archived: field.flag}),
    reply: personRecord,
  },
  approvePeople: {
    method: 'POST',
    path: `${W}/people/approvals`,
    summary: 'Approve waiting people; those who are not waiting are skipped',
    access: 'people:work',
    topics: ['people', 'memberships'],
    body: field.shape({personIds: field.listOf(field.id, MAX_APPROVALS)}),
    reply: is.shape({approvedCount: is.integer}),
  },
} as const satisfies RouteTable;
