import {
  countOf,
  describeOutcome,
  describeQuorum,
  describeTurnout,
  formatInstant,
  formatMeetingKind,
  formatNumber,
  getQuorumCount,
  rankOptions,
} from '@hallkeep/contract';
import type {Meeting, Poll} from '@hallkeep/contract';
import {buildSection} from '../platform/pdf/buildSection';
import type {PdfBlock, PdfContent} from '../platform/pdf/types';
import type {WorkspaceFacts} from '../platform/scopes';

interface MinutesSource {
  workspace: WorkspaceFacts;
  meeting: Meeting;
  attendees: {name: string}[];
  polls: Poll[];
  signers: {label: string}[];
}

const formatNumberedList = (items: {text: string}[]) =>
  items.map(({text}, index) => `${index + 1}. ${text}`).join('\n');

const buildPollSection = (poll: Poll, timeZone: string): PdfBlock[] => [
  ...buildSection(`Vote: ${poll.question}`, describeOutcome(poll)),
  {
    type: 'table',
    columns: [{heading: 'Option'}, {heading: 'Votes', align: 'right'}],
    rows: rankOptions(poll).map(({label, count}) => [
      label,
      formatNumber(count),
    ]),
  },
  {
    type: 'facts',
    facts: [
      ['Ballots', poll.anonymous ? 'Anonymous' : 'Named'],
      ['Seats', poll.seats > 1 ? formatNumber(poll.seats) : null],
      ['Closed', formatInstant(poll.closesAt, timeZone)],
      ['Turnout', describeTurnout(poll)],
      ['Abstentions', formatNumber(poll.abstained ?? 0)],
      ['Quorum', describeQuorum(poll.voted, getQuorumCount(poll))],
      ['Result hash', poll.resultHash],
    ],
  },
];

export function buildMinutesContent(source: MinutesSource): PdfContent {
  const {workspace, meeting, attendees, polls, signers} = source;
  return {
    title: `Minutes: ${meeting.title}`,
    subtitle: `${workspace.name} · ${formatMeetingKind(meeting)}`,
    footer: workspace.name,
    blocks: [
      {
        type: 'facts',
        facts: [
          ['Date', formatInstant(meeting.startsAt, workspace.timeZone)],
          ['Venue', meeting.venue],
          ['Attendance', countOf(meeting.attendeeCount, 'member')],
          ['Quorum', describeQuorum(meeting.attendeeCount, meeting.quorum)],
        ],
      },
      ...buildSection('Agenda', formatNumberedList(meeting.agenda)),
      ...buildSection('Proceedings', meeting.notes),
      ...buildSection('Resolutions', formatNumberedList(meeting.resolutions)),
      ...polls.flatMap(poll => buildPollSection(poll, workspace.timeZone)),
      ...buildSection('Present', attendees.map(({name}) => name).join('; ')),
      {type: 'heading', text: 'Signed as a true record'},
      {
        type: 'signatures',
        boxes: signers.map(({label}, signerIdx) => ({signerIdx, label})),
      },
    ],
  };
}
