import {createIdentifier} from './accounts/identify';
import {logEvent} from './audit/logEvent';
import * as allDomains from './domains';
import {createExportsDomain} from './exports/routes';
import type {Database} from './platform/database/connect';
import {createApp} from './platform/http/createApp';
import {registerHandler} from './platform/http/registerHandler';
import {createJobRunner} from './platform/jobs/runner';
import type {RunningJobs} from './platform/jobs/runner';
import {ChangeFeed} from './platform/live/changeFeed';
import {createEventStreams} from './platform/live/eventStreams';
import type {Services} from './platform/scopes';
import {createSecrets} from './platform/secrets';

export interface ServerParts extends Pick<
  Services,
  'clock' | 'mailer' | 'push' | 'settings'
> {
  database: Database;
}

/** The whole server, on a migrated database. It neither listens nor runs jobs yet. */
export async function createServer({database, ...parts}: ServerParts) {
  const featureDomains = Object.values(allDomains);
  const domains = [...featureDomains, createExportsDomain(featureDomains)];
  const constraints = domains.flatMap(domain =>
    Object.entries(domain.constraints ?? {}),
  );
  const app = await createApp(parts.settings, Object.fromEntries(constraints));
  const changes = new ChangeFeed(database.pool, app.log);
  const services: Services = {
    ...parts,
    db: database.db,
    secrets: createSecrets(parts.settings.APP_SECRET),
    changes,
    streams: createEventStreams(changes),
    log: app.log,
  };
  const gatekeeper = {identify: createIdentifier(services), logEvent};
  for (const handler of domains.flatMap(domain => domain.handlers ?? [])) {
    registerHandler(app, services, gatekeeper, handler);
  }
  const jobs = createJobRunner(
    database.pool,
    services,
    domains.flatMap(domain => domain.jobs ?? []),
  );
  await Promise.all([app.ready(), changes.listen()]);

  let runner: RunningJobs | undefined;
  return {
    app,
    services,
    drainJobs: jobs.drain,
    async startJobs() {
      runner = await jobs.start();
    },
    /** Lets the requests and jobs under way finish, then closes the database. */
    async close() {
      await Promise.all([changes.stop(), app.close()]);
      await runner?.stop();
      await changes.flush();
      await database.pool.end();
    },
  };
}
