import {object} from 'yup';
import {W, changesTo, field, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {closureRecord, facilityRecord, slotRecord} from './records';

const facilityFields = {
  name: field.text(100),
  slotMinutes: field.integer(5, 1440),
  capacity: field.integer(1, 10_000),
  openFrom: field.timeOfDay,
  openTo: field.timeOfDay.transform((time: unknown) =>
    time === '24:00' ? '00:00' : time,
  ),
};

export const facilityRoutes = {
  listFacilities: {
    method: 'GET',
    path: `${W}/facilities`,
    summary: 'List facilities by name',
    access: 'facilities:readOwn',
    topics: ['facilities'],
    query: listQuery({archived: filter.flag}),
    reply: pageOf(facilityRecord),
  },
  getFacility: {
    method: 'GET',
    path: `${W}/facilities/:id`,
    summary: 'Read a facility',
    access: 'facilities:readOwn',
    topics: ['facilities'],
    reply: facilityRecord,
  },
  createFacility: {
    method: 'POST',
    path: `${W}/facilities`,
    summary: 'Add a facility',
    access: 'facilities:full',
    topics: ['facilities'],
    body: field.shape(facilityFields),
    reply: facilityRecord,
  },
  updateFacility: {
    method: 'PATCH',
    path: `${W}/facilities/:id`,
    summary: 'Change or archive a facility',
    access: 'facilities:full',
    topics: ['facilities', 'bookings'],
    body: changesTo({...facilityFields, archived: field.flag}),
    reply: facilityRecord,
  },
  getAvailability: {
    method: 'GET',
    path: `${W}/facilities/:id/availability`,
    summary: 'Read the slots of a facility; `day` defaults to today',
    access: 'facilities:readOwn',
    topics: ['facilities'],
    query: object({day: filter.day}),
    reply: is.shape({day: is.day, slots: is.listOf(slotRecord)}),
  },
  listClosures: {
    method: 'GET',
    path: `${W}/facilities/:id/closures`,
    summary: 'List the current and future closures of a facility',
    access: 'facilities:readOwn',
    topics: ['facilities'],
    query: listQuery({}),
    reply: pageOf(closureRecord),
  },
  createClosure: {
    method: 'POST',
    path: `${W}/facilities/:id/closures`,
    summary: 'Close a facility for a period',
    access: 'facilities:full',
    topics: ['facilities', 'bookings'],
    body: field.shape({
      start: field.instant,
      end: field.instant,
      reason: field.text(200),
      cancelBookings: field.flag.optional(),
    }),
    reply: closureRecord,
  },
  deleteClosure: {
    method: 'DELETE',
    path: `${W}/facility-closures/:id`,
    summary: 'Remove a closure',
    access: 'facilities:full',
    topics: ['facilities'],
  },
} as const satisfies RouteTable;
