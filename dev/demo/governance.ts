import {routes} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import type {Client} from '../server/Client';
import type {DemoOffice} from './DemoOffice';
import {
  buildBallot,
  createDraftPoll,
  createVoters,
  getDemoInstant,
  openAndVote,
  seedRecentPolls,
} from './polls';

const ANNUAL_MEETING_DAY = -20;
const ATTENDEE_COUNT = 24;
const OFFICES = ['Chair', 'Secretary', 'Treasurer'];

const buildTextItems = (...texts: string[]) => texts.map(text => ({text}));

/** The committee test login comes first, so it chairs and signs first. */
const getCandidates = ({people}: DemoOffice): Person[] => people.slice(1, 6);

async function seedElection(
  office: DemoOffice,
  meetingId: string,
  voters: Client[],
) {
  const names = getCandidates(office).map(({name}) => name);
  const poll = await createDraftPoll(office, names, {
    question: 'Elect three committee members',
    meetingId,
    seats: OFFICES.length,
    quorumPercent: 50,
    opensAt: getDemoInstant(office, ANNUAL_MEETING_DAY, '19:30'),
    closesAt: getDemoInstant(office, ANNUAL_MEETING_DAY, '20:00'),
  });
  const slates = [
    [0, 1, 2],
    [0, 1, 3],
    [0, 2],
    [0, 1, 4],
    [1, 2, 3],
  ];
  const choices = voters.map((_, index) => slates[index % slates.length]!);
  await openAndVote(office, poll, voters, choices);
  await office.call('member', routes.castBallot, buildBallot(poll, [0, 2]));
  await office.call('committee', routes.castBallot, buildBallot(poll, []));
}

async function seedCommittee(office: DemoOffice) {
  for (const [index, title] of OFFICES.entries()) {
    await office.call('committee', routes.createOfficeTerm, {
      body: {
        title,
        personId: getCandidates(office)[index]!.id,
        startsOn: office.day(ANNUAL_MEETING_DAY),
        endsOn: office.day(ANNUAL_MEETING_DAY + 364),
        signsMinutes: title !== 'Treasurer',
      },
    });
  }
}

async function seedAnnualMeeting(office: DemoOffice, voters: Client[]) {
  const {call, travelTo} = office;
  travelTo(ANNUAL_MEETING_DAY, '19:40');
  const {id, version} = await call('committee', routes.createMeeting, {
    body: {
      title: 'Annual general meeting',
      kind: 'general',
      startsAt: getDemoInstant(office, ANNUAL_MEETING_DAY, '19:00'),
      venue: 'The boathouse',
      quorum: 15,
      agenda: buildTextItems(
        'Captain’s report',
        'Accounts for the year',
        'Election of the committee',
      ),
    },
  });
  const attendees = await call('committee', routes.listPeople, {
    query: {status: 'active', limit: ATTENDEE_COUNT},
  });
  await call('committee', routes.setMeetingAttendance, {
    id,
    body: {personIds: attendees.items.map(person => person.id), present: true},
  });
  await seedElection(office, id, voters);

  travelTo(ANNUAL_MEETING_DAY, '20:30');
  await seedCommittee(office);
  await call('committee', routes.updateMeeting, {
    id,
    body: {
      version,
      notes:
        'The captain reported a full novice course and two regatta wins. The treasurer presented the accounts, which show a small surplus.',
      resolutions: buildTextItems(
        'The accounts are adopted.',
        'The surplus goes to the boat fund.',
      ),
    },
  });
  const meeting = await call('committee', routes.renderMinutes, {id});
  await call('manager', routes.sendDocument, {
    id: meeting.minutesDocumentId!,
    body: {},
  });
}

export async function seedGovernance(office: DemoOffice) {
  const voters = await createVoters(office);
  await seedAnnualMeeting(office, voters);
  await seedRecentPolls(office, voters);
  await office.call('committee', routes.createMeeting, {
    body: {
      title: 'Regatta planning',
      kind: 'committee',
      startsAt: getDemoInstant(office, 6, '18:30'),
      venue: 'Club room',
      quorum: 2,
      agenda: buildTextItems('Entries and trailer', 'Safety cover'),
    },
  });
}
