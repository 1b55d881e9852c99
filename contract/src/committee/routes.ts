import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {officeTermRecord, termStatuses} from './records';

const officeTermFields = {
  personId: field.id,
  title: field.text(60),
  startsOn: field.day,
  endsOn: field.day.notRequired(),
  signsMinutes: field.flag.optional(),
};

export const committeeRoutes = {
  listOfficeTerms: {
    method: 'GET',
    path: `${W}/office-terms`,
    summary: 'List the committee; by default, the current office holders',
    access: 'polls:readOwn',
    topics: ['meetings', 'people'],
    query: listQuery({
      status: filter.oneOf(termStatuses),
      signsMinutes: filter.flag,
    }),
    reply: pageOf(officeTermRecord),
  },
  createOfficeTerm: {
    method: 'POST',
    path: `${W}/office-terms`,
    summary: 'Add an office holder',
    access: 'polls:full',
    topics: ['meetings'],
    body: field.shape(officeTermFields),
    reply: officeTermRecord,
  },
  updateOfficeTerm: {
    method: 'PATCH',
    path: `${W}/office-terms/:id`,
    summary: 'Correct or end a term of office',
    access: 'polls:full',
    topics: ['meetings'],
    body: changesTo(officeTermFields),
    reply: officeTermRecord,
  },
  deleteOfficeTerm: {
    method: 'DELETE',
    path: `${W}/office-terms/:id`,
    summary: 'Delete a term of office',
    access: 'polls:full',
    topics: ['meetings'],
  },
} as const satisfies RouteTable;
