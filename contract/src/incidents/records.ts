import type {InferType} from 'yup';
import {roles} from '../access';
import {is, record} from '../wire';
import {incidentStatuses} from './statusMachine';

export const LISTED_COMMENT_COUNT = 5;

export const incidentCommentRecord = record({
  byUserId: is.id,
  /** Null when the caller is a member. */
  byName: is.text.nullable(),
  text: is.text,
  at: is.instant,
  visibleToResident: is.flag,
});
export type IncidentComment = InferType<typeof incidentCommentRecord>;

export const incidentRecord = record({
  workspaceId: is.id,
  number: is.integer,
  title: is.text,
  description: is.text,
  status: is.oneOf(incidentStatuses),
  resolvedAt: is.instant.nullable(),
  photoUrls: is.listOf(is.text),
  location: is.shape({lat: is.number, lng: is.number}).nullable(),
  /** A user id, as is `assigneeId`. Both names are null when the caller is a member. */
  reporterId: is.id,
  reporterName: is.text.nullable(),
  assigneeId: is.id.nullable(),
  assigneeName: is.text.nullable(),
  /** The resident by or for whom it was reported. No other member can read it. */
  personId: is.id.nullable(),
  personName: is.text.nullable(),
  unitId: is.id.nullable(),
  unitLabel: is.text.nullable(),
  /** Oldest first. A list has only the latest `LISTED_COMMENT_COUNT`. */
  comments: is.listOf(incidentCommentRecord),
});
export type Incident = InferType<typeof incidentRecord>;

/** `id` is the user id. */
export const assigneeRecord = is.shape({
  id: is.id,
  name: is.text,
  role: is.oneOf(roles),
});
