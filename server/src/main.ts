import {once} from 'node:events';
import type {FastifyBaseLogger} from 'fastify';
import {createServer} from './createServer';
import {openDatabase} from './platform/database/openDatabase';
import {createSmtpMailer} from './platform/mail/smtpMailer';
import {readSettings} from './platform/settings';

const SHUTDOWN_TIMEOUT_MS = 28_000;

/** Replaces Node's own report, which prints an error's message and properties. */
function logProcessErrors(log: FastifyBaseLogger) {
  process.on('uncaughtException', error => {
    log.fatal({err: error}, 'Uncaught exception');
    process.exit(1);
  });
  // Not fatal: graphile-worker causes one if it is stopped while its listener fails.
  process.on('unhandledRejection', error =>
    log.error({err: error}, 'Unhandled rejection'),
  );
}

async function startServer() {
  const settings = readSettings(process.env);
  const server = await createServer({
    database: await openDatabase(settings),
    settings,
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(settings),
  });
  logProcessErrors(server.app.log);
  await server.app.listen({host: settings.HOST, port: settings.PORT});
  const stopSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  await server.startJobs();
  return {server, stopSignal};
}

function exitOnStartupError(error: NodeJS.ErrnoException): never {
  console.error(`Hallkeep cannot start.\n${error.message || error.code}`);
  process.exit(1);
}

const {server, stopSignal} = await startServer().catch(exitOnStartupError);
await stopSignal;
server.app.log.info('Shutting down');
setTimeout(() => {
  server.app.log.fatal(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS);
await server.close();
process.exit(0);
