import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {relations, residencyRecord, unitRecord} from './records';

export const AREA_PLACES = 2;

export const unitFields = {
  label: field.text(60),
  areaSqm: field
    .decimal(1_000_000, AREA_PLACES)
    .moreThan(0, 'The area must be more than zero.')
    .notRequired(),
};

const residencyFields = {
  relation: field.oneOf(relations),
  startsOn: field.day.optional(),
};

export const unitRoutes = {
  listUnits: {
    method: 'GET',
    path: `${W}/units`,
    summary: 'List units by label',
    access: 'units:readOwn',
    topics: ['units'],
    query: listQuery({archived: filter.flag, vacant: filter.flag}),
    reply: pageOf(unitRecord),
  },
  getUnit: {
    method: 'GET',
    path: `${W}/units/:id`,
    summary: 'Read a unit',
    access: 'units:readOwn',
    topics: ['units'],
    reply: unitRecord,
  },
  createUnit: {
    method: 'POST',
    path: `${W}/units`,
    summary: 'Add a unit',
    access: 'units:full',
    topics: ['units'],
    body: field.shape(unitFields),
    reply: unitRecord,
  },
  updateUnit: {
    method: 'PATCH',
    path: `${W}/units/:id`,
    summary: 'Change or archive a unit',
    access: 'units:full',
    topics: ['units', 'people'],
    body: changesTo({...unitFields, archived: field.flag}),
    reply: unitRecord,
  },
  listResidencies: {
    method: 'GET',
    path: `${W}/residencies`,
    summary: 'List who is linked to which unit',
    access: 'units:readOwn',
    topics: ['units'],
    query: listQuery({unitId: filter.id, personId: filter.id}),
    reply: pageOf(residencyRecord),
  },
  moveIn: {
    method: 'POST',
    path: `${W}/residencies`,
    summary: 'Link a person to a unit as owner or tenant',
    access: 'residents:work',
    topics: ['units', 'people'],
    body: field.shape({
      ...residencyFields,
      unitId: field.id,
      personId: field.id,
    }),
    reply: residencyRecord,
  },
  updateResidency: {
    method: 'PATCH',
    path: `${W}/residencies/:id`,
    summary: 'Correct a link',
    access: 'residents:work',
    topics: ['units', 'people'],
    body: changesTo(residencyFields),
    reply: residencyRecord,
  },
  moveOut: {
    method: 'DELETE',
    path: `${W}/residencies/:id`,
    summary: 'Unlink a person from a unit',
    access: 'residents:work',
    topics: ['units', 'people'],
  },
} as const satisfies RouteTable;
