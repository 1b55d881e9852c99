import {imageUrlField} from '../images';
import {
  W,
  buildStatusChangeBody,
  changesTo,
  field,
  filter,
  listQuery,
  pageOf,
} from '../wire';
import type {RouteTable} from '../wire';
import {
  LISTED_COMMENT_COUNT,
  assigneeRecord,
  incidentCommentRecord,
  incidentRecord,
} from './records';
import {incidentStatuses} from './statusMachine';

export const MAX_INCIDENT_PHOTOS = 8;

const incidentFields = {
  title: field.text(200),
  description: field.text(5000),
  photoUrls: field.listOf(imageUrlField, MAX_INCIDENT_PHOTOS).optional(),
  location: field
    .shape({lat: field.number(-90, 90), lng: field.number(-180, 180)})
    .default(undefined)
    .notRequired(),
  personId: field.id.notRequired(),
  unitId: field.id.notRequired(),
};

export const incidentRoutes = {
  listIncidents: {
    method: 'GET',
    path: `${W}/incidents`,
    summary: `List incidents, newest first; each has its latest ${LISTED_COMMENT_COUNT} comments`,
    access: 'incidents:readOwn',
    topics: ['incidents'],
    query: listQuery({
      status: filter.oneOf(incidentStatuses),
      unresolved: filter.flag,
      assigneeId: filter.id,
      personId: filter.id,
      unitId: filter.id,
    }),
    reply: pageOf(incidentRecord),
  },
  getIncident: {
    method: 'GET',
    path: `${W}/incidents/:id`,
    summary: 'Read an incident with its comments',
    access: 'incidents:readOwn',
    topics: ['incidents'],
    reply: incidentRecord,
  },
  reportIncident: {
    method: 'POST',
    path: `${W}/incidents`,
    summary: 'Report an incident',
    access: 'incidents:workOwn',
    topics: ['incidents'],
    body: field.shape(incidentFields),
    reply: incidentRecord,
  },
  updateIncident: {
    method: 'PATCH',
    path: `${W}/incidents/:id`,
    summary: 'Correct or assign an incident',
    access: 'incidents:work',
    topics: ['incidents'],
    body: changesTo({...incidentFields, assigneeId: field.id.notRequired()}),
    reply: incidentRecord,
  },
  changeIncidentStatus: {
    method: 'POST',
    path: `${W}/incidents/:id/status`,
    summary: 'Change the status of an incident; `assigned` assigns the caller',
    access: 'incidents:work',
    topics: ['incidents'],
    body: buildStatusChangeBody(incidentStatuses),
    reply: incidentRecord,
  },
  addIncidentComment: {
    method: 'POST',
    path: `${W}/incidents/:id/comments`,
    summary: 'Comment on an incident',
    access: 'incidents:work',
    topics: ['incidents'],
    body: field.shape({
      text: field.text(2000),
      visibleToResident: field.flag.optional(),
    }),
    reply: incidentCommentRecord,
  },
  listIncidentAssignees: {
    method: 'GET',
    path: `${W}/incident-assignees`,
    summary: 'List who can be assigned an incident',
    access: 'incidents:work',
    topics: ['memberships'],
    query: listQuery({}),
    reply: pageOf(assigneeRecord),
  },
} as const satisfies RouteTable;
