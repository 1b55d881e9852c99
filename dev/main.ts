import {parseArgs} from 'node:util';
import {createServer as createVite} from 'vite';
import {buildAssets} from '../server/buildAssets';
import {playConsumer} from './consumer/playConsumer';
import {testLogins} from './demo/logins';
import {seedDemoOnce} from './demo/seedDemo';
import {createMailboxPage} from './mailboxPage';
import {previewConfig} from './previewConfig';
import {devDatabaseUrl, ensureDevDatabase} from './server/databases';
import {startDevServer} from './server/startDevServer';

const {values: flags} = parseArgs({options: {consumers: {type: 'boolean'}}});
const port = Number(process.env.PORT ?? 3000);
const ports = {api: port, app: port + 1, mailbox: port + 2};
const addressOf = (part: keyof typeof ports) =>
  `http://localhost:${ports[part]}`;

await ensureDevDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await buildAssets();
const server = await startDevServer({
  DATABASE_URL: devDatabaseUrl,
  PUBLIC_URL: addressOf('api'),
});
await seedDemoOnce(server);

server.mailbox.on('mail', ({to, subject, text}) =>
  console.log(
    `Mail to ${to}: ${subject}`,
    ...(text.match(/https?:\S+/g) ?? []),
  ),
);
const mailboxPage = createMailboxPage(server.mailbox);
const preview = await createVite(
  previewConfig('development', addressOf('api')),
);
await server.app.listen({port: ports.api});
await mailboxPage.listen({port: ports.mailbox});
await preview.listen(ports.app);
await server.startJobs();
if (flags.consumers) {
  playConsumer(server);
}

console.log(`
Hallkeep is running. Ctrl-C stops it.

  App      ${preview.resolvedUrls?.local[0]}
  Mailbox  ${addressOf('mailbox')}
  API      ${addressOf('api')}

Sign in with any address, or with a test login. The code appears here and in the mailbox.

${Object.values(testLogins)
  .map(({email}) => `  ${email}`)
  .join('\n')}

To watch consumers' records arrive live, start with: npm run dev -- --consumers
`);

process.once('SIGINT', async () => {
  server.app.server.closeAllConnections();
  await Promise.all([preview.close(), mailboxPage.close(), server.close()]);
  process.exit();
});
