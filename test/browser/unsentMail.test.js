import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';

const {server, openPhone} = await startBrowserTest();

const RETRIED =
  'treasurer.of.the.residents.association.maple.court@example.com';
const CANCELLED = 'ana@example.com';

test('an owner follows the alert to unsent mail, cancels one and retries the other', async () => {
  const office = await server.openOffice('property');
  const phone = await openPhone(office.owner, office, {width: 320});
  server.mailbox.isDown = true;
  for (const email of [RETRIED, CANCELLED]) {
    await office.owner.post('/memberships', {email, role: 'staff'});
  }
  // After five failures, the next automatic attempt is minutes away.
  await expect(async () => {
    await server.runJobs();
    const mails = await office.owner.list('/mails');
    expect(mails.filter(mail => mail.failureCount >= 5)).toHaveLength(2);
  }).toPass({intervals: [50]});
  server.mailbox.isDown = false;

  await phone.openTab('Inbox');
  await phone.text('Some mail is not getting through').first().click();
  await phone.sees('Try all again');
  await phone.screenshot('unsent-mail');

  await phone.confirm('Don’t send', `${CANCELLED} will not receive it.`);
  await phone.seesNo(CANCELLED);
  await phone.tap('Try again');
  await phone.sees('All mail has gone out');
  await phone.screenshot('unsent-mail-empty');
  expect(server.mailbox.to(RETRIED)).toHaveLength(1);
  expect(server.mailbox.to(CANCELLED)).toEqual([]);
});
