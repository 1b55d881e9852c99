import {hash} from 'node:crypto';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {castBallot, createScheduledPoll} from '../support/polls';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('org');
const {owner} = office;
const voters = [await office.hire('member'), await office.hire('member')];

afterEach(() => vi.restoreAllMocks());

/** Each voter picks the option at their own index, with an idempotency key. */
async function createVotedPoll() {
  const poll = await createScheduledPoll(office);
  const ballots = [];
  for (const [index, voter] of voters.entries()) {
    const body = {optionIds: [poll.options[index].id]};
    const headers = {'idempotency-key': poll.id};
    ballots.push(
      await voter.post(`/polls/${poll.id}/ballots`, body, {headers}),
    );
  }
  return {poll, ballots};
}

async function createClosedPoll() {
  const {poll, ballots} = await createVotedPoll();
  server.clock.set(poll.closesAt);
  await voters[0].get(`/polls/${poll.id}`);
  return {poll, ballots};
}

const buildOptionPattern = ({options}) => options.map(({id}) => id).join('|');

/** Every row, of any table, whose text matches `pattern`. */
async function findRows(pattern) {
  const tables = await server.sql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const selects = tables.map(
    ({name}) => `select '${name}' as table, t::text as text,
      xmin::text as transaction_id from ${name} t`,
  );
  return server.sql(
    `select * from (${selects.join(' union all ')}) rows where text ~ $1`,
    pattern,
  );
}

const selectPollRows = (table, poll) =>
  server.sql(`select *, xmin::text from ${table} where poll_id = $1`, poll.id);

test('a receipt is the SHA-256 of poll, voter, sorted options, time and secret', async () => {
  const poll = await createScheduledPoll(office, {seats: 2});
  const {receipt, castAt} = await castBallot(voters[0], poll, 1, 0);
  const [row] = await selectPollRows('poll_secrets', poll);
  const {secrets} = server.services;
  const secret = secrets.decrypt('poll secret', row.encrypted_secret);
  const optionIds = poll.options.map(({id}) => id).sort();
  const parts = [poll.id, voters[0].userId, optionIds.join(), castAt, secret];
  expect(receipt).toBe(hash('sha256', parts.join('')));
});

describe('after an anonymous poll', () => {
  test('its secret no longer exists', async () => {
    const {poll} = await createClosedPoll();
    expect(await selectPollRows('poll_secrets', poll)).toEqual([]);
  });

  test('no database row holds both a voter and an option', async () => {
    const {poll} = await createClosedPoll();
    const optionRows = await findRows(buildOptionPattern(poll));
    const voterIdentifiers = voters.flatMap(voter => [
      voter.userId,
      voter.personId,
      voter.membershipId,
      voter.email,
    ]);
    expect(optionRows).not.toEqual([]);
    expect(JSON.stringify(optionRows)).not.toMatch(
      new RegExp(voterIdentifiers.join('|')),
    );
  });

  test('no row that names an option shares a transaction id with a ballot', async () => {
    const {poll} = await createClosedPoll();
    const optionRows = await findRows(buildOptionPattern(poll));
    const transactionIds = optionRows.map(row => row.transaction_id);
    const ballotRows = await selectPollRows('ballots', poll);
    expect(ballotRows).toHaveLength(voters.length);
    expect(
      ballotRows.filter(({xmin}) => transactionIds.includes(xmin)),
    ).toEqual([]);
  });

  test('different choices leave the same request fingerprint', async () => {
    const {poll} = await createClosedPoll();
    const [first, second] = await server.sql(
      'select fingerprint from idempotent_replies where key = $1',
      poll.id,
    );
    expect(first.fingerprint).toEqual(second.fingerprint);
  });

  test('a ballot’s audit entry holds only the poll’s id', async () => {
    const {poll} = await createClosedPoll();
    const [entry] = await owner.list('/audit', {entity: 'ballots'});
    expect(entry.actorId).toBe(voters[1].userId);
    expect(entry.after).toEqual({pollId: poll.id});
  });

  test('the roll lists names only', async () => {
    const {poll} = await createClosedPoll();
    const roll = await owner.list(`/polls/${poll.id}/voters`);
    expect(roll.map(Object.keys)).toEqual(voters.map(() => ['id', 'name']));
  });

  test.each(['', '/results', '/result.txt'])(
    'the reply of polls/:id%s names no voter',
    async path => {
      const {poll} = await createClosedPoll();
      const reply = await owner.get(`/polls/${poll.id}${path}`);
      const voterIds = voters.flatMap(voter => [voter.userId, voter.personId]);
      expect(JSON.stringify(reply)).not.toMatch(new RegExp(voterIds.join('|')));
    },
  );

  test('a voter’s own ballot holds no option', async () => {
    const {poll, ballots} = await createClosedPoll();
    const {ownBallot} = await voters[0].get(`/polls/${poll.id}`);
    expect(ownBallot).toEqual({
      ...ballots[0],
      optionIds: null,
      isCounted: true,
    });
  });

  test('no live event has named an option', async () => {
    const publish = vi.spyOn(server.services.changes, 'publish');
    const {poll} = await createClosedPoll();
    const events = JSON.stringify(publish.mock.calls);
    expect(events).toContain('polls');
    expect(events).not.toMatch(new RegExp(buildOptionPattern(poll)));
  });

  test('nothing has been logged at any level', async () => {
    const {log} = server.app;
    // Makes each request use the root logger, so that the spies see its calls.
    vi.spyOn(log, 'child').mockReturnValue(log);
    const spies = ['trace', 'debug', 'info', 'warn', 'error'].map(level =>
      vi.spyOn(log, level),
    );
    await createClosedPoll();
    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });
});
