import {once} from 'node:events';
import {createServer} from './createServer';
import type {Server} from './createServer';
import {openDatabase} from './platform/database/openDatabase';
import {createSmtpMailer} from './platform/mail/smtpMailer';
import {readSettings} from './platform/settings';

const SHUTDOWN_TIMEOUT_MS = 28_000;

async function startServer() {
  const settings = readSettings(process.env);
  const server = await createServer({
    database: await openDatabase(settings),
    settings,
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  });
  await server.app.listen({host: settings.HOST, port: settings.PORT});
  await server.startJobs();
  return server;
}

function exitWithError({app}: Server, message: string, error?: unknown) {
  app.log.fatal({err: error}, message);
  process.exit(1);
}

const server = await startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(`Hallkeep cannot start.\n${error.message || error.code}`);
  process.exit(1);
});
// Node's own report would print the error's message and properties.
process.on('uncaughtException', error =>
  exitWithError(server, 'Uncaught exception', error),
);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
server.app.log.info('Shutting down');
setTimeout(
  () => exitWithError(server, `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
  SHUTDOWN_TIMEOUT_MS,
);
await server.close();
process.exit(0);
