import {documentRoutes} from '../documents';
import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {
  meetingAttendanceRecord,
  meetingKinds,
  meetingRecord,
  meetingSummaryRecord,
} from './records';

export const MAX_MEETING_ITEMS = 100;
const MAX_ATTENDANCE_BATCH = 5000;

const textItems = (maxLength: number) =>
  field
    .listOf(field.shape({text: field.text(maxLength)}), MAX_MEETING_ITEMS)
    .optional();

const meetingFields = {
  title: field.text(120),
  kind: field.oneOf(meetingKinds),
  startsAt: field.instant,
  venue: field.text(200).notRequired(),
  quorum: field.integer(1, 1_000_000).notRequired(),
  agenda: textItems(300),
};

export const minutesFields = {
  notes: field.text(50_000).notRequired(),
  resolutions: textItems(2000),
};

const meetingWrite = {
  method: 'POST',
  access: 'polls:full',
  topics: ['meetings'],
  reply: meetingRecord,
} as const;

export const meetingRoutes = {
  listMeetings: {
    method: 'GET',
    path: `${W}/meetings`,
    summary: 'List meetings, latest first; `upcoming` lists soonest first',
    access: 'polls:readOwn',
    topics: ['meetings', 'documents'],
    query: listQuery({
      upcoming: filter.flag,
      awaitingMinutes: filter.flag,
      archived: filter.flag,
    }),
    reply: pageOf(meetingSummaryRecord),
  },
  getMeeting: {
    method: 'GET',
    path: `${W}/meetings/:id`,
    summary: 'Read a meeting',
    access: 'polls:readOwn',
    topics: ['meetings', 'documents'],
    reply: meetingRecord,
  },
  createMeeting: {
    ...meetingWrite,
    path: `${W}/meetings`,
    summary: 'Add a meeting',
    body: field.shape(meetingFields),
  },
  updateMeeting: {
    ...meetingWrite,
    method: 'PATCH',
    path: `${W}/meetings/:id`,
    summary: 'Change or archive a meeting, or publish its signed minutes',
    body: changesTo({
      ...meetingFields,
      ...minutesFields,
      archived: field.flag,
      minutesPublished: field.flag,
    }),
  },
  listMeetingAttendance: {
    method: 'GET',
    path: `${W}/meetings/:id/attendance`,
    summary: 'List members by name, with whether each attended a meeting',
    access: 'polls:read',
    topics: ['meetings', 'people'],
    query: listQuery({present: filter.flag}),
    reply: pageOf(meetingAttendanceRecord),
  },
  setMeetingAttendance: {
    ...meetingWrite,
    path: `${W}/meetings/:id/attendance`,
    summary: 'Mark members present or absent',
    body: field.shape({
      personIds: field.listOf(field.id, MAX_ATTENDANCE_BATCH),
      present: field.flag,
    }),
  },
  renderMinutes: {
    ...meetingWrite,
    path: `${W}/meetings/:id/minutes`,
    summary: 'Render the written minutes as a drafted document',
    topics: ['meetings', 'documents'],
  },
  uploadMinutes: {
    ...meetingWrite,
    path: `${W}/meetings/:id/minutes/upload`,
    summary: 'Upload minutes as a drafted document; the record is appended',
    topics: ['meetings', 'documents'],
    upload: documentRoutes.createDocument.upload,
  },
  downloadMinutes: {
    method: 'GET',
    path: `${W}/meetings/:id/minutes.pdf`,
    summary: 'Download the sealed minutes; members, only once published',
    access: 'polls:readOwn',
    reply: 'application/pdf',
  },
} as const satisfies RouteTable;
