import {subDays} from 'date-fns/subDays';
import {roles, routes} from '@hallkeep/contract';
import {CONSUMER_EMAIL, seedConsumer} from '../consumer/seedConsumer';
import {Client} from '../server/Client';
import type {DevServer} from '../server/startDevServer';
import {openDemoOffice} from './DemoOffice';
import type {Cast} from './DemoOffice';
import {testLogins} from './logins';
import {sealDemoHistory} from './sealDemoHistory';
import {demoWorkspaces} from './workspaces';

const HISTORY_DAYS = 120;

/** Fills a database with the demo workspaces, through the API and a moving clock. */
export async function seedDemo(server: DevServer) {
  const {clock, mailbox, services} = server;
  const founded = subDays(Date.now(), HISTORY_DAYS);
  const cast = {} as Cast;
  clock.set(founded);
  for (const role of roles) {
    const {email, name: displayName} = testLogins[role];
    cast[role] = new Client(server, email);
    await cast[role].call(routes.updateMe, {body: {displayName}});
  }

  const offices = [];
  for (const {name, module, seeds} of demoWorkspaces) {
    const office = await openDemoOffice(cast, name, module);
    for (const seed of seeds) {
      await seed(office);
      clock.set(founded);
    }
    offices.push(office);
  }
  await seedConsumer(server, offices);

  clock.release();
  await server.drainJobs();
  await sealDemoHistory(services);
  mailbox.mails.length = 0;
  // The test logins have only just asked for codes, and must not have to wait.
  await services.db.deleteFrom('rateLimits').execute();
  return {cast, offices};
}

/** Seeding signs in on every simulated day, and never opens an Inbox. */
async function removeSeedingArtifacts({services: {db}}: DevServer) {
  await db.deleteFrom('sessions').execute();
  await db
    .updateTable('alerts')
    .set({read: true})
    .where('at', '<', subDays(Date.now(), 1).toISOString())
    .where('kind', '!=', 'signature_due')
    .execute();
}

export async function seedDemoOnce(server: DevServer) {
  const users = await server.services.db
    .selectFrom('users')
    .select('email')
    .execute();
  const emails = users.map(({email}) => email);
  // Seeding creates the owner first and the consumer last.
  const wasInterrupted =
    emails.includes(testLogins.owner.email) && !emails.includes(CONSUMER_EMAIL);
  if (emails.length === 0) {
    console.log('Making the demo workspaces…');
    await seedDemo(server);
    await removeSeedingArtifacts(server);
  } else if (wasInterrupted) {
    console.warn(
      'The demo data is incomplete because seeding was interrupted. Drop the database (DATABASE_URL, by default hallkeep_dev) to seed it again.',
    );
  }
}
