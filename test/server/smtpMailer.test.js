import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {devDatabaseUrl} from '../../dev/server/databases';
import {devSettings} from '../../dev/server/startDevServer';
import {createSmtpMailer} from '../../server/src/platform/mail/smtpMailer';
import {readSettings} from '../../server/src/platform/settings';

const PROVIDER_CONNECTION_LIMIT = 10;
const STALLED_ADDRESS = 'stalled@example.com';

/** The provider never acknowledges a mail to `STALLED_ADDRESS`. */
async function startProvider() {
  const recipients = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    maxClients: PROVIDER_CONNECTION_LIMIT,
    closeTimeout: 1,
    onData(stream, {envelope}, acknowledge) {
      const [{address}] = envelope.rcptTo;
      stream.resume();
      if (address !== STALLED_ADDRESS) {
        recipients.push(address);
        stream.on('end', acknowledge);
      }
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const mailer = createSmtpMailer(
    readSettings({...devSettings, DATABASE_URL: devDatabaseUrl, SMTP_URL: url}),
  );
  const sendMails = (count, fields) =>
    Array.from({length: count}, () =>
      mailer.send({subject: 'Subject', text: 'Text', html: 'Text', ...fields}),
    );
  return {recipients, sendMails};
}

test('a burst of codes stays within a provider’s connection limit', async () => {
  const {recipients, sendMails} = await startProvider();
  await Promise.all(sendMails(60, {to: 'ana@example.com', isUrgent: true}));
  expect(recipients).toHaveLength(60);
});

test('a code does not wait behind other mail', async () => {
  const {recipients, sendMails} = await startProvider();
  // Not awaited: these fail when the provider closes.
  Promise.allSettled(sendMails(20, {to: STALLED_ADDRESS}));
  await Promise.all(sendMails(1, {to: 'ana@example.com', isUrgent: true}));
  expect(recipients).toEqual(['ana@example.com']);
});
