import type {InferType} from 'yup';
import {is, record} from '../wire';

export const termStatuses = ['current', 'upcoming', 'ended'] as const;
export type TermStatus = (typeof termStatuses)[number];

/** One person's term in one office. It grants no role or permission. */
export const officeTermRecord = record({
  workspaceId: is.id,
  personId: is.id,
  personName: is.text,
  title: is.text,
  startsOn: is.day,
  /** The last day of the term, inclusive; null for an open-ended term. */
  endsOn: is.day.nullable(),
  signsMinutes: is.flag,
});
export type OfficeTerm = InferType<typeof officeTermRecord>;
