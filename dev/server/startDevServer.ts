import {createServer} from '../../server/src/createServer';
import {openDatabase} from '../../server/src/platform/database/openDatabase';
import type {PushSender} from '../../server/src/platform/push/PushSender';
import {readSettings} from '../../server/src/platform/settings';
import {Mailbox} from './Mailbox';
import {MovableClock} from './MovableClock';

export const devSettings = {
  APP_SECRET: 'for development only; never use this one',
  PUBLIC_URL: 'http://localhost:3000',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Hallkeep <hallkeep@example.com>',
  LOG_LEVEL: 'warn',
};

/** The real server on a real database, with stand-ins for mail and time. */
export async function startDevServer(
  env: Record<string, string>,
  push?: PushSender,
) {
  const settings = readSettings({...devSettings, ...env});
  const database = await openDatabase(settings);
  const mailbox = new Mailbox();
  const clock = new MovableClock();
  const server = await createServer({
    database,
    settings,
    clock,
    mailer: mailbox,
    push,
  });
  return {...server, database, mailbox, clock};
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
