import {afterEach, expect, test, vi} from 'vitest';
import {race, startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const server = await startTestServer({MAIL_DAILY_CAP_PER_WORKSPACE: '2'});
const {mailbox} = server;

afterEach(() => vi.restoreAllMocks());

const inviteStaff = owner =>
  owner.post('/memberships', {
    email: `${unique('staff')}@example.com`,
    role: 'staff',
  });

/** A workspace whose invitations failed `attemptCount` times with `error`. */
async function createFailingMails({
  mailCount = 1,
  attemptCount = 1,
  error = new Error('connect ECONNREFUSED'),
} = {}) {
  const {owner} = await server.openOffice('business');
  await race(mailCount, () => inviteStaff(owner));
  const send = vi.spyOn(mailbox, 'send').mockRejectedValue(error);
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await server.runJobs();
  }
  send.mockRestore();
  return {owner, mails: await owner.list('/mails')};
}

test('a failing mail is listed with its cause', async () => {
  const {mails} = await createFailingMails({attemptCount: 2});
  expect(mails).toMatchObject([
    {
      kind: 'invitation',
      status: 'failing',
      failureCount: 2,
      lastError: 'server_unavailable',
    },
  ]);
});

test('a refused recipient has its own cause', async () => {
  const error = Object.assign(new Error('550 No such user'), {
    code: 'EENVELOPE',
    command: 'RCPT TO',
  });
  const {mails} = await createFailingMails({error});
  expect(mails).toMatchObject([{lastError: 'recipient_refused'}]);
});

test('mail past the daily cap is listed as held', async () => {
  const {owner} = await createFailingMails({mailCount: 3});
  expect(await owner.list('/mails', {status: 'held'})).toHaveLength(1);
});

test('concurrent retries send the mail once, without waiting for the backoff', async () => {
  const {owner, mails} = await createFailingMails({attemptCount: 4});
  await race(5, () => owner.post(`/mails/${mails[0].id}/retry`));
  await server.drainJobs();
  expect(mailbox.to(mails[0].recipient)).toHaveLength(1);
});

test('a retry sends a mail whose attempts are exhausted', async () => {
  const {owner, mails} = await createFailingMails();
  await server.sql(
    'select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))',
  );
  await owner.post(`/mails/${mails[0].id}/retry`);
  await server.drainJobs();
  expect(mailbox.to(mails[0].recipient)).toHaveLength(1);
});

test('retrying all empties the list', async () => {
  const {owner} = await createFailingMails({mailCount: 2, attemptCount: 4});
  expect(await owner.post('/mails/retry')).toEqual({count: 2});
  await server.drainJobs();
  expect(await owner.list('/mails')).toEqual([]);
});

test('a sent mail cannot be retried', async () => {
  const {owner, mails} = await createFailingMails();
  await server.runJobs();
  expect(
    await server.refusal(() => owner.post(`/mails/${mails[0].id}/retry`)),
  ).toMatchObject({status: 409});
});

test('a cancelled mail is never sent', async () => {
  const {owner, mails} = await createFailingMails();
  await owner.post(`/mails/${mails[0].id}/cancel`);
  await server.runJobs();
  expect(mailbox.to(mails[0].recipient)).toEqual([]);
});

test.each([
  [4, []],
  [6, [{kind: 'mail_failing'}]],
])('%i failures raise the alerts %j', async (attemptCount, expected) => {
  const {owner} = await createFailingMails({attemptCount});
  expect(await owner.account.list('/alerts')).toMatchObject(expected);
});
