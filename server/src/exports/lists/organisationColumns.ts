import {
  describeOutcome,
  formatOptionLabels,
  rankOptions,
} from '@hallkeep/contract';
import type {Poll, PollVoter, Registration} from '@hallkeep/contract';
import {column} from '../columns';
import type {CsvColumn} from '../columns';
import type {ListColumns} from './ListColumns';

const formatCounts = (poll: Poll) =>
  rankOptions(poll)
    .map(({label, count}) => `${label}: ${count}`)
    .join(', ');

/** `choices` is undefined unless the poll is both named and closed. */
function formatChoices({choices}: PollVoter) {
  if (choices === undefined) {
    return undefined;
  }
  return choices === null
    ? 'Did not vote'
    : formatOptionLabels(choices) || 'Abstained';
}

const registrationColumns: CsvColumn<Registration>[] = [
  column.text('Name', 'personName'),
  column.text('Activity', 'postTitle'),
  column.instant('Starts', 'eventAt'),
  column.instant('Signed up', 'registeredAt'),
  column.enum('Status', 'status'),
  column.flag('Attended', 'attended'),
];

export const organisationColumns: ListColumns<
  | 'registrations'
  | 'member-registrations'
  | 'polls'
  | 'voters'
  | 'members-without-account'
  | 'meetings'
  | 'attendance'
  | 'office-terms'
> = {
  registrations: registrationColumns,
  'member-registrations': registrationColumns,
  polls: [
    column.text('Question', 'question'),
    column.enum('Status', 'status'),
    column.flag('Anonymous', 'anonymous'),
    column.instant('Opens', 'opensAt'),
    column.instant('Closes', 'closesAt'),
    column.number('Eligible', 'eligible'),
    column.number('Voted', 'voted'),
    column.number('Abstained', 'abstained'),
    column.text('Votes', poll => poll.counts && formatCounts(poll)),
    column.text('Outcome', poll => poll.counts && describeOutcome(poll)),
    column.text('Result hash', 'resultHash'),
  ],
  voters: [column.text('Name', 'name'), column.text('Choice', formatChoices)],
  'members-without-account': [
    column.text('Name', 'name'),
    column.flag('Invited', 'isInvited'),
  ],
  meetings: [
    column.text('Meeting', 'title'),
    column.enum('Type', 'kind'),
    column.instant('Starts', 'startsAt'),
    column.text('Venue', 'venue'),
    column.enum('Minutes', 'minutesStatus'),
    column.flag('Minutes published', 'minutesPublished'),
  ],
  attendance: [
    column.text('Name', 'name'),
    column.text('Contact', 'contact'),
    column.flag('Present', 'present'),
  ],
  'office-terms': [
    column.text('Office', 'title'),
    column.text('Name', 'personName'),
    column.day('From', 'startsOn'),
    column.day('Until', 'endsOn'),
    column.flag('Signs minutes', 'signsMinutes'),
  ],
};
