import {hash} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {describe, expect, test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {listenAs} from '../support/eventStream';
import {
  buildOptions,
  castBallot,
  createDraftPoll,
  createScheduledPoll,
} from '../support/polls';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('org');
const {owner} = office;
const members = [];
for (const name of ['Ana', 'Ben', 'Cho', 'Dev', 'Eli', 'Fay']) {
  members.push(await office.hire('member', {name}));
}
const [ana, ben, cho] = members;

const getInstantAfter = minutes =>
  addMinutes(server.clock.now(), minutes).toISOString();
const getPoll = (user, {id}) => user.get(`/polls/${id}`);
const getResults = (user, {id}) => user.get(`/polls/${id}/results`);

function closePoll(poll) {
  server.clock.set(poll.closesAt);
  return getResults(owner, poll);
}

async function getAlertedUserIds(kind, poll) {
  const alerts = await server.sql(
    'select user_id from alerts where kind = $1 and entity_id = $2',
    kind,
    poll.id,
  );
  return alerts.map(alert => alert.user_id).sort();
}

const getUserIds = users => users.map(({userId}) => userId).sort();

describe('drafts', () => {
  test.each([
    ['one option', {options: buildOptions('Yes')}, 'options'],
    ['a repeated option', {options: buildOptions('Yes', ' yes')}, 'options'],
    ['a blank option', {options: buildOptions('Yes', ' ')}, 'options[1].label'],
    ['a null option', {options: [null, {label: 'No'}]}, 'options[0]'],
    ['more seats than options', {seats: 3}, 'seats'],
    ['no eligible role', {eligibleRoles: []}, 'eligibleRoles'],
    ['a close before its opening', {closesAt: '2020-01-01T00:00Z'}, 'closesAt'],
  ])('a poll with %s is invalid', async (_, fields, fieldName) => {
    const error = await server.refusal(() => createDraftPoll(office, fields));
    expect(error.status).toBe(400);
    expect(Object.keys(error.fields)).toEqual([fieldName]);
  });

  test('a draft can be edited', async () => {
    const {id, version} = await createDraftPoll(office);
    const options = buildOptions('Eight', 'Four', 'Pair');
    expect(
      await owner.patch(`/polls/${id}`, {version, options, seats: 2}),
    ).toMatchObject({status: 'draft', options, seats: 2});
  });

  test('an edit is validated against the stored fields', async () => {
    const {id, version} = await createDraftPoll(office);
    const error = await server.refusal(() =>
      owner.patch(`/polls/${id}`, {version, seats: 3}),
    );
    expect(error.fields).toEqual({seats: 'There are more seats than options.'});
  });

  test('a member cannot read a draft', async () => {
    const poll = await createDraftPoll(office);
    await expect(getPoll(ana, poll)).rejects.toMatchObject({status: 404});
  });

  test('a draft takes no ballot after its opening time', async () => {
    const poll = await createDraftPoll(office);
    const error = await server.refusal(() => castBallot(ana, poll, 0));
    expect(error.message).toBe('Voting has not opened yet.');
  });
});

describe('scheduling', () => {
  test('a scheduled poll cannot be edited', async () => {
    const opensAt = getInstantAfter(5);
    const {id, version} = await createScheduledPoll(office, {opensAt});
    const error = await server.refusal(() =>
      owner.patch(`/polls/${id}`, {version, question: 'Sell the boat?'}),
    );
    expect(error.status).toBe(409);
  });

  test('a scheduled poll returns to draft before it opens', async () => {
    const poll = await createScheduledPoll(office, {
      opensAt: getInstantAfter(5),
    });
    const {status} = await owner.post(`/polls/${poll.id}/unschedule`);
    expect(status).toBe('draft');
  });

  test.each([
    ['unscheduled', ({id}) => owner.post(`/polls/${id}/unschedule`)],
    ['scheduled again', ({id}) => owner.post(`/polls/${id}/schedule`)],
    ['deleted', ({id}) => owner.delete(`/polls/${id}`)],
    [
      'archived',
      ({id, version}) => owner.patch(`/polls/${id}`, {version, archived: true}),
    ],
  ])('an open poll cannot be %s', async (_, sendRequest) => {
    const poll = await createScheduledPoll(office);
    expect((await server.refusal(() => sendRequest(poll))).status).toBe(409);
  });

  test('a poll whose closing time has passed cannot be scheduled', async () => {
    const {id} = await createDraftPoll(office, {
      opensAt: getInstantAfter(-2),
      closesAt: getInstantAfter(-1),
    });
    const error = await server.refusal(() =>
      owner.post(`/polls/${id}/schedule`),
    );
    expect(error.fields).toHaveProperty('closesAt');
  });

  test('scheduling names the members who have no account', async () => {
    const club = await server.openOffice('org');
    await club.hire('member', {name: 'Has Account'});
    await club.owner.post('/people', {name: 'No Address'});
    await club.owner.post('/people', {name: 'Suspended', status: 'suspended'});
    const invitation = {email: 'invited@example.com', role: 'member'};
    await club.owner.post('/memberships', invitation);
    expect(await createScheduledPoll(club)).toMatchObject({
      withoutAccountCount: 2,
      withoutAccount: [
        {name: 'invited@example.com', isInvited: true},
        {name: 'No Address', isInvited: false},
      ],
    });
  });
});

describe('the clock', () => {
  test('a poll opening at 09:00 in Kuala Lumpur takes ballots from 01:00Z', async () => {
    const poll = await createScheduledPoll(office, {
      opensAt: '2025-05-20T09:00:00+08:00',
      closesAt: '2025-05-20T09:05:00+08:00',
    });
    server.clock.set('2025-05-20T00:59:59.999Z');
    await expect(castBallot(ana, poll, 0)).rejects.toMatchObject({status: 409});
    server.clock.set('2025-05-20T01:00:00.000Z');
    const {castAt} = await castBallot(ana, poll, 0);
    expect(castAt).toBe('2025-05-20T01:00:00.000Z');
  });

  test('a ballot at the closing time is refused', async () => {
    const poll = await createScheduledPoll(office);
    server.clock.set(poll.closesAt);
    await expect(castBallot(ana, poll, 0)).rejects.toMatchObject({
      status: 409,
      message: 'Voting has closed.',
    });
  });

  test('one read opens and closes a due poll without any job', async () => {
    const poll = await createScheduledPoll(office, {
      opensAt: getInstantAfter(5),
    });
    server.clock.set(poll.closesAt);
    expect(await ana.list('/polls', {status: 'closed'})).toContainEqual(
      expect.objectContaining({id: poll.id, eligible: members.length}),
    );
  });

  test('the job closes a due poll without any request', async () => {
    const poll = await createScheduledPoll(office);
    server.clock.set(poll.closesAt);
    await server.runJobs();
    expect(
      await server.sql('select status from polls where id = $1', poll.id),
    ).toEqual([{status: 'closed'}]);
  });

  test('the periodic job closes a poll whose own job ran early', async () => {
    const poll = await createScheduledPoll(office);
    await server.runJobs();
    server.clock.set(poll.closesAt);
    await server.sql("select graphile_worker.add_job('find_due_polls')");
    await server.runJobs();
    expect(
      await server.sql('select status from polls where id = $1', poll.id),
    ).toEqual([{status: 'closed'}]);
  });

  test('a close triggered by a member is audited without an actor', async () => {
    const poll = await createScheduledPoll(office);
    server.clock.set(poll.closesAt);
    await getPoll(ana, poll);
    const [entry] = await owner.list('/audit', {entityId: poll.id});
    expect(entry).toMatchObject({actorId: null, after: {status: 'closed'}});
  });

  test('opening alerts the roll', async () => {
    const poll = await createScheduledPoll(office);
    expect(await getAlertedUserIds('poll_opened', poll)).toEqual(
      getUserIds(members),
    );
  });

  test('concurrent closes alert the roll and the office once', async () => {
    const poll = await createScheduledPoll(office);
    server.clock.set(poll.closesAt);
    await race(20, () => getResults(ana, poll));
    expect(await getAlertedUserIds('poll_closed', poll)).toEqual(
      getUserIds([owner, ...members]),
    );
  });
});

describe('the roll', () => {
  test('two active members, one suspended and one ballot give turnout 1 of 2', async () => {
    const club = await server.openOffice('org');
    const voter = await club.hire('member');
    await club.hire('member');
    const path = `/memberships/${(await club.hire('member')).membershipId}`;
    const {version} = await club.owner.get(path);
    await club.owner.patch(path, {version, status: 'suspended'});
    const poll = await createScheduledPoll(club);
    await castBallot(voter, poll, 0);
    expect(await getResults(club.owner, poll)).toEqual({eligible: 2, voted: 1});
  });

  test('a member who joins after the opening cannot vote', async () => {
    const club = await server.openOffice('org');
    const poll = await createScheduledPoll(club);
    const newMember = await club.hire('member');
    const error = await server.refusal(() => castBallot(newMember, poll, 0));
    expect(error.status).toBe(403);
  });

  test('an owner who is not on the roll cannot vote', async () => {
    const poll = await createScheduledPoll(office);
    const error = await server.refusal(() => castBallot(owner, poll, 0));
    expect(error.status).toBe(403);
  });

  test('a member cannot read the results of a poll for other roles', async () => {
    const poll = await createScheduledPoll(office, {eligibleRoles: ['owner']});
    await expect(getResults(ana, poll)).rejects.toMatchObject({status: 404});
  });
});

describe('a poll for paid-up members', () => {
  async function createClubWithDebtor(dueDateOffset) {
    const club = await server.openOffice('org');
    const debtor = await club.hire('member');
    await club.hire('member');
    await club.owner.post('/invoices', {
      personId: debtor.personId,
      period: '2025',
      feeType: 'Annual fee',
      amountMinor: 5000,
      dueDate: shiftDay(club.today(), dueDateOffset),
    });
    return {club, debtor};
  }

  test('refuses a member with an overdue fee', async () => {
    const {club, debtor} = await createClubWithDebtor(-1);
    const poll = await createScheduledPoll(club, {paidUpOnly: true});
    const error = await server.refusal(() => castBallot(debtor, poll, 0));
    expect(error.status).toBe(403);
  });

  test('includes a member whose fee is due today', async () => {
    const {club} = await createClubWithDebtor(0);
    const poll = await createScheduledPoll(club, {paidUpOnly: true});
    expect(poll.eligible).toBe(2);
  });

  test('previews how many members are in arrears', async () => {
    const {club} = await createClubWithDebtor(-1);
    const {id} = await createDraftPoll(club, {paidUpOnly: true});
    expect(await club.owner.get(`/polls/${id}/roll-preview`)).toEqual({
      eligible: 1,
      inArrearsCount: 1,
      withoutAccountCount: 0,
    });
  });
});

describe('ballots', () => {
  test('a second ballot is refused', async () => {
    const poll = await createScheduledPoll(office);
    await castBallot(ana, poll, 0);
    expect(await server.refusal(() => castBallot(ana, poll, 1))).toMatchObject({
      status: 409,
      message: 'You have already voted in this poll.',
    });
  });

  test('ten concurrent ballots from one voter count once', async () => {
    const poll = await createScheduledPoll(office);
    const {won} = await race(10, () => castBallot(ana, poll, 0));
    expect(await closePoll(poll)).toMatchObject({
      voted: 1,
      counts: [{count: 1}, {count: 0}],
      receipts: won.map(({receipt}) => receipt),
    });
  });

  test('a retry with the same idempotency key returns the first receipt', async () => {
    const {id, options} = await createScheduledPoll(office);
    const sendBallot = option =>
      ana.post(
        `/polls/${id}/ballots`,
        {optionIds: [option.id]},
        {headers: {'idempotency-key': id}},
      );
    const firstReply = await sendBallot(options[0]);
    expect(await sendBallot(options[1])).toEqual(firstReply);
  });

  test.each([
    ['more options than seats', ([first, second]) => [first.id, second.id]],
    ['one option twice', ([first]) => [first.id, first.id]],
    ['an unknown option', () => [office.id]],
  ])('a ballot with %s is invalid', async (_, getOptionIds) => {
    const {id, options} = await createScheduledPoll(office);
    const error = await server.refusal(() =>
      ana.post(`/polls/${id}/ballots`, {optionIds: getOptionIds(options)}),
    );
    expect(error.status).toBe(400);
  });

  test('a voter reads their receipt again', async () => {
    const poll = await createScheduledPoll(office);
    const reply = await castBallot(ana, poll, 0);
    const {ownBallot} = await getPoll(ana, poll);
    expect(ownBallot).toEqual({...reply, optionIds: null, isCounted: false});
  });

  test('a ballot is reported as counted after the close', async () => {
    const poll = await createScheduledPoll(office);
    await castBallot(ana, poll, 0);
    await closePoll(poll);
    expect((await getPoll(ana, poll)).ownBallot.isCounted).toBe(true);
  });

  test('a ballot notifies the office’s event stream', async () => {
    const poll = await createScheduledPoll(office);
    const stream = await listenAs(owner, office);
    await castBallot(ana, poll, 0);
    await stream.hears('polls');
  });
});

describe('a ballot racing the close', () => {
  const waitForBlockedQueries = expectedCount =>
    expect
      .poll(
        () =>
          server.sql(`select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`),
        {timeout: 10_000},
      )
      .toHaveLength(expectedCount);

  /** Runs `task` while another transaction holds the lock that `statement` takes. */
  async function runWithLock(statement, task) {
    const connection = await server.database.pool.connect();
    try {
      await connection.query(`begin; ${statement}`);
      return await task();
    } finally {
      await connection.query('rollback');
      connection.release();
    }
  }

  test('is counted when it reaches the tally first', async () => {
    const poll = await createScheduledPoll(office);
    const lock = `select from poll_tallies where poll_id = '${poll.id}' for update`;
    const pending = await runWithLock(lock, async () => {
      const ballot = castBallot(ana, poll, 0);
      await waitForBlockedQueries(1);
      const results = closePoll(poll);
      await waitForBlockedQueries(2);
      return {ballot, results};
    });
    expect(await pending.results).toMatchObject({
      counts: [{count: 1}, {count: 0}],
      receipts: [(await pending.ballot).receipt],
    });
  });

  test('is refused when the close reaches the tally first', async () => {
    const poll = await createScheduledPoll(office);
    // Blocks the ballot's foreign key check, after its own check of the clock.
    const lock = `select from poll_voters where poll_id = '${poll.id}' for update`;
    const pending = await runWithLock(lock, async () => {
      const ballot = castBallot(ana, poll, 0).catch(error => error);
      await waitForBlockedQueries(1);
      await closePoll(poll);
      return {ballot};
    });
    expect(await pending.ballot).toMatchObject({message: 'Voting has closed.'});
    expect(await getPoll(ana, poll)).toMatchObject({voted: 0, ownBallot: null});
  });
});

describe('results', () => {
  test('an election reports its winners and a tie for the last seat', async () => {
    const poll = await createScheduledPoll(office, {
      options: buildOptions('A', 'B', 'C', 'D'),
      seats: 2,
    });
    await castBallot(ana, poll, 0, 1);
    await castBallot(ben, poll, 2, 0);
    const [first, second, third] = poll.options.map(({id}) => id);
    expect(await closePoll(poll)).toMatchObject({
      counts: [{count: 2}, {count: 1}, {count: 1}, {count: 0}],
      winningOptionIds: [first],
      tiedOptionIds: [second, third],
    });
  });

  test('an abstention counts toward the quorum and for no option', async () => {
    const poll = await createScheduledPoll(office, {quorumPercent: 30});
    await castBallot(ana, poll, 1);
    await castBallot(ben, poll);
    expect(await closePoll(poll)).toMatchObject({
      abstained: 1,
      quorumMet: true,
      counts: [{count: 0}, {count: 1}],
    });
  });

  test('resultHash covers the sorted receipts and then the counts', async () => {
    const poll = await createScheduledPoll(office);
    const {won} = await race(5, index =>
      castBallot(members[index], poll, index % 2),
    );
    const lines = [
      ...won.map(({receipt}) => receipt).sort(),
      `${poll.options[0].id}:3`,
      `${poll.options[1].id}:2`,
    ];
    const {resultHash} = await closePoll(poll);
    expect(resultHash).toBe(hash('sha256', lines.join('\n')));
  });

  test('the SHA-256 of the result file is resultHash', async () => {
    const poll = await createScheduledPoll(office);
    await castBallot(ana, poll, 0);
    const {resultHash} = await closePoll(poll);
    const file = await ben.get(`/polls/${poll.id}/result.txt`);
    expect(hash('sha256', file)).toBe(resultHash);
  });

  test('archiving a closed poll keeps its results readable', async () => {
    const poll = await createScheduledPoll(office);
    const results = await closePoll(poll);
    const {version} = await getPoll(owner, poll);
    await owner.patch(`/polls/${poll.id}`, {version, archived: true});
    expect(await getResults(ana, poll)).toEqual(results);
  });

  test('an open poll has no result file', async () => {
    const {id} = await createScheduledPoll(office);
    await expect(owner.get(`/polls/${id}/result.txt`)).rejects.toMatchObject({
      status: 409,
    });
  });

  test('an open named poll hides choices from the office', async () => {
    const poll = await createScheduledPoll(office, {anonymous: false});
    await castBallot(ana, poll, 0);
    expect(await owner.list(`/polls/${poll.id}/voters`, {q: 'ana'})).toEqual([
      {id: ana.userId, name: 'Ana'},
    ]);
  });

  test('a closed named poll lists each voter’s choice', async () => {
    const poll = await createScheduledPoll(office, {anonymous: false});
    await castBallot(ana, poll, 1);
    await castBallot(cho, poll);
    await closePoll(poll);
    const voters = await owner.list(`/polls/${poll.id}/voters`, {limit: 3});
    expect(voters).toMatchObject([
      {name: 'Ana', choices: [{label: 'No'}]},
      {name: 'Ben', choices: null},
      {name: 'Cho', choices: []},
    ]);
  });
});

describe('the dashboard', () => {
  test('a member who votes in two polls is one engaged person', async () => {
    const club = await server.openOffice('org');
    const voter = await club.hire('member');
    await castBallot(voter, await createScheduledPoll(club), 0);
    await castBallot(voter, await createScheduledPoll(club), 0);
    expect((await club.owner.get('/dashboard')).engagedPeople).toBe(1);
  });

  test('only polls without the caller’s ballot await their vote', async () => {
    const club = await server.openOffice('org');
    const fields = {eligibleRoles: ['owner']};
    await createScheduledPoll(club);
    await createScheduledPoll(club, fields);
    await castBallot(club.owner, await createScheduledPoll(club, fields), 0);
    expect(await club.owner.get('/overview')).toMatchObject({
      openPolls: 3,
      pollsAwaitingVote: 1,
    });
  });
});
