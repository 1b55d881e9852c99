import {dayIn} from '../dates';
import {inWords} from '../text';
import type {Meeting, MeetingSummary} from './records';

/** A meeting must match its minutes, so it is read-only until they are deleted or cancelled. */
export const isMeetingLocked = ({
  minutesStatus,
}: Pick<MeetingSummary, 'minutesStatus'>): boolean =>
  minutesStatus !== null && minutesStatus !== 'cancelled';

export const formatMeetingKind = ({kind}: Pick<Meeting, 'kind'>): string =>
  `${inWords(kind)} meeting`;

export const getMinutesFileName = (
  {startsAt}: Pick<Meeting, 'startsAt'>,
  timeZone: string,
): string => `minutes-${dayIn(startsAt, timeZone)}.pdf`;
