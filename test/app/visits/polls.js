import {meetingRecord} from '@hallkeep/contract';
import {example} from '../support/examples';

const visit = {module: 'org'};

export const Committee = visit;
export const Meeting = visit;
export const MeetingAttendance = {...visit, params: {id: '1', canEdit: true}};
export const MeetingForm = visit;
export const MeetingList = visit;
export const MemberWithoutAccountList = visit;
export const MinutesForm = {
  ...visit,
  params: {meeting: example(meetingRecord)},
};
export const OfficeTermForm = visit;
export const Poll = visit;
export const PollForm = visit;
export const PollList = visit;
export const PollVoterList = visit;
