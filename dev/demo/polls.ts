import {instantAt, routes} from '@hallkeep/contract';
import type {BodyOf, Poll} from '@hallkeep/contract';
import {Client} from '../server/Client';
import type {DemoOffice} from './DemoOffice';

const VOTER_COUNT = 14;

type PollBody = BodyOf<typeof routes.createPoll>;

export const getDemoInstant = (
  {day, workspace}: DemoOffice,
  dayOffset: number,
  time: string,
) => instantAt(day(dayOffset), time, workspace.timeZone);

/** Invites members who have no account and signs them in, so that they can vote. */
export async function createVoters({call, server}: DemoOffice) {
  const {items} = await call('manager', routes.listPeople, {
    query: {status: 'active'},
  });
  const voters: Client[] = [];
  for (const {id: personId, email, membershipId} of items) {
    if (email && !membershipId && voters.length < VOTER_COUNT) {
      await call('manager', routes.invite, {
        body: {email, personId, role: 'member'},
      });
      voters.push(await new Client(server, email).signIn());
    }
  }
  return voters;
}

export const createDraftPoll = (
  {call}: DemoOffice,
  labels: string[],
  fields: Partial<PollBody> &
    Pick<PollBody, 'question' | 'opensAt' | 'closesAt'>,
) =>
  call('committee', routes.createPoll, {
    body: {
      options: labels.map(label => ({label})),
      anonymous: true,
      eligibleRoles: ['owner', 'committee', 'member'],
      ...fields,
    },
  });

export const buildBallot = (poll: Poll, optionIndexes: number[]) => ({
  workspaceId: poll.workspaceId,
  id: poll.id,
  body: {optionIds: optionIndexes.map(index => poll.options[index]!.id)},
});

/** Schedules the poll, then has `voters[i]` vote for the option indexes in `choices[i]`. */
export async function openAndVote(
  {call}: DemoOffice,
  poll: Poll,
  voters: Client[],
  choices: number[][],
) {
  await call('committee', routes.schedulePoll, {id: poll.id, body: {}});
  await Promise.all(
    choices.map((optionIndexes, index) =>
      voters[index]!.call(routes.castBallot, buildBallot(poll, optionIndexes)),
    ),
  );
}

/** A tied named poll, an open poll that the test logins can vote in, and a draft. */
export async function seedRecentPolls(office: DemoOffice, voters: Client[]) {
  office.travelTo(-12);
  const tiedPoll = await createDraftPoll(office, ['Friday', 'Saturday'], {
    question: 'Which evening suits the club dinner?',
    anonymous: false,
    opensAt: getDemoInstant(office, -12, '09:00'),
    closesAt: getDemoInstant(office, -8, '18:00'),
  });
  const tiedChoices = [[0], [1], [1], [0], [], [0], [1], [0], [1]];
  await openAndVote(office, tiedPoll, voters, tiedChoices);

  office.travelTo(-2);
  const boats = ['A coxed four', 'Two double sculls', 'A coaching launch'];
  const openPoll = await createDraftPoll(office, boats, {
    question: 'What should the boat fund buy next?',
    description: 'The fund covers one purchase this season.',
    quorumPercent: 50,
    opensAt: getDemoInstant(office, -2, '09:00'),
    closesAt: getDemoInstant(office, 5, '18:00'),
  });
  const openChoices = [[0], [1], [0], [2], [0], [1], [0], [1]];
  await openAndVote(office, openPoll, voters, openChoices);

  await createDraftPoll(office, ['For', 'Against'], {
    question: 'Raise the annual fee by 5%?',
    paidUpOnly: true,
    opensAt: getDemoInstant(office, 21, '19:30'),
    closesAt: getDemoInstant(office, 21, '20:00'),
  });
}
