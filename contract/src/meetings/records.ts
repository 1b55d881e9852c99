import type {InferType} from 'yup';
import {documentStatuses} from '../documents';
import {is, record} from '../wire';

/** Members can read general meetings only. */
export const meetingKinds = ['general', 'committee'] as const;
export type MeetingKind = (typeof meetingKinds)[number];

export const meetingSummaryRecord = record({
  workspaceId: is.id,
  title: is.text,
  kind: is.oneOf(meetingKinds),
  startsAt: is.instant,
  venue: is.text.nullable(),
  archived: is.flag,
  /** The status of the minutes' document. Always null for members. */
  minutesStatus: is.oneOf(documentStatuses).nullable(),
  minutesPublished: is.flag,
});
export type MeetingSummary = InferType<typeof meetingSummaryRecord>;

const textItems = is.listOf(is.shape({text: is.text}));

export const meetingRecord = meetingSummaryRecord.shape({
  agenda: textItems,
  /** The minimum number of attendees. */
  quorum: is.integer.nullable(),
  attendeeCount: is.integer,
  /** `notes` and `resolutions` are empty for members until publication. */
  notes: is.text.nullable(),
  resolutions: textItems,
  minutesDocumentId: is.id.nullable(),
});
export type Meeting = InferType<typeof meetingRecord>;

/** `id` is the person's id. */
export const meetingAttendanceRecord = is.shape({
  id: is.id,
  meetingId: is.id,
  name: is.text,
  /** An e-mail address or phone number, to distinguish equal names. */
  contact: is.text.nullable(),
  present: is.flag,
});
export type MeetingAttendance = InferType<typeof meetingAttendanceRecord>;
