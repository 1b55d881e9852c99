import {relations} from '../units';
import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {personRecord, personStatuses} from './records';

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
    topics: ['people'],
    query: listQuery({
      status: filter.oneOf(personStatuses),
      unitId: filter.id,
      archived: filter.flag,
    }),
    reply: pageOf(personRecord),
  },
  getPerson: {
    method: 'GET',
    path: `${W}/people/:id`,
    summary: 'Read a person',
    access: 'people:readOwn',
    topics: ['people'],
    reply: personRecord,
  },
  createPerson: {
    method: 'POST',
    path: `${W}/people`,
    summary: 'Add a person; `unitId` moves them in from `joinedAt`',
    access: 'people:work',
    topics: ['people', 'units'],
    body: field.shape(personFields),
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
} as const satisfies RouteTable;
