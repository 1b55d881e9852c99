import {expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';

const server = await startTestServer({MAIL_DAILY_CAP_PER_WORKSPACE: '2'});
const {mailbox} = server;

const invite = ({owner}, email) =>
  owner.post('/memberships', {email, role: 'staff'});

test('mail waits while the mail server is down, then goes once', async () => {
  const office = await server.openOffice('business');
  mailbox.isDown = true;
  await invite(office, 'late@example.com');
  await server.runJobs();
  mailbox.isDown = false;
  expect(mailbox.to('late@example.com')).toHaveLength(0);
  await server.runJobs();
  await server.runJobs();
  expect(mailbox.to('late@example.com')).toHaveLength(1);
});

test('mail past the daily cap waits a day, and the office is told once', async () => {
  const office = await server.openOffice('business', {name: 'Capped'});
  const sent = () =>
    mailbox.mails.filter(({subject}) => subject.endsWith('Capped'));
  for (const name of ['a', 'b', 'c', 'd']) {
    await invite(office, `${name}@example.com`);
  }
  await server.runJobs();
  expect(sent()).toHaveLength(2);
  expect(await server.sql('select kind from alerts')).toEqual([
    {kind: 'mail_held'},
  ]);

  server.clock.advance({days: 1});
  await server.runJobs();
  expect(sent()).toHaveLength(4);
});

test('markup and line breaks in a name stay text', async () => {
  const name = '<b>Cafe</b>\r\nBcc: x@example.com';
  await invite(await server.openOffice('business', {name}), 'text@example.com');
  await server.runJobs();
  const [{subject, html}] = mailbox.to('text@example.com');
  expect(subject).not.toMatch(/[\r\n]/);
  expect(html).toContain('&lt;b&gt;Cafe');
  expect(html).not.toContain('<b>');
});
