import {createServer} from './createServer';
import {connectDatabase} from './platform/database/connect';
import {migrate} from './platform/database/migrate';
import {createSmtpMailer} from './platform/mail/smtpMailer';
import {readSettings} from './platform/settings';

async function serve() {
  const settings = readSettings(process.env);
  const database = connectDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
  );
  await migrate(database);
  const server = await createServer({
    database,
    settings,
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  });
  await server.app.listen({host: settings.HOST, port: settings.PORT});
  await server.startJobs();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, server.close);
  }
}

serve().catch((error: Error) => {
  console.error(`Hallkeep cannot start.\n${error.message}`);
  process.exit(1);
});
