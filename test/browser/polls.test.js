import {hash} from 'node:crypto';
import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';
import {createScheduledPoll, expirePoll} from '../support/polls';

const {server, openPhone} = await startBrowserTest();

async function submitBallot(phone, label) {
  await phone.tap(label);
  await phone.confirm('Cast ballot', `You chose: ${label}.`);
}

test('Single vote', async () => {
  const office = await server.openOffice('org');
  const member = await office.hire('member');
  const poll = await createScheduledPoll(office);
  const firstPhone = await openPhone(member, office);
  const secondPhone = await openPhone(member, office, {width: 320});
  for (const phone of [firstPhone, secondPhone]) {
    await phone.openTab('Polls');
    await phone.tap(poll.question);
    await phone.sees('Choose one');
  }

  await submitBallot(firstPhone, 'Yes');
  await firstPhone.sees('Your ballot is cast');
  const {ownBallot} = await member.get(`/polls/${poll.id}`);
  await firstPhone.sees(ownBallot.receipt);

  await submitBallot(secondPhone, 'No');
  await secondPhone.sees('You have already voted in this poll.');

  await expirePoll(server, poll);
  const results = await office.owner.get(`/polls/${poll.id}/results`);
  await firstPhone.sees('Your ballot is counted');
  await firstPhone.sees(results.resultHash);
  await expect(firstPhone.page.getByLabel('Yes: 1 vote')).toBeVisible();
  await expect(firstPhone.page.getByLabel('No: 0 votes')).toBeVisible();

  const resultFile = await firstPhone.download('Download result file');
  expect(hash('sha256', resultFile)).toBe(results.resultHash);
});
