import {afterAll, expect, inject} from 'vitest';
import {Client} from '../../dev/server/Client';
import {
  administer,
  createDatabase,
  databaseUrl,
} from '../../dev/server/databases';
import {startDevServer} from '../../dev/server/startDevServer';
import {openOffice} from './office';
import {unique} from './unique';
import {verbsOf} from './verbs';

/** Where the clock stands unless a test moves it: 10:00 in Kuala Lumpur. */
export const NOW = '2025-05-18T02:00:00.000Z';

async function copyTemplate() {
  const name = unique(`${inject('template')}_`);
  await createDatabase(name, inject('template'));
  await administer(`alter database ${name} set synchronous_commit = off`);
  return databaseUrl(name);
}

/** A server on a database of its own. Await it at the top of a test file. */
export async function startTestServer(settings = {}, push) {
  const server = await startDevServer(
    {
      DATABASE_URL: settings.DATABASE_URL ?? (await copyTemplate()),
      DATABASE_POOL_SIZE: '8',
      LOG_LEVEL: 'error',
      ...settings,
    },
    push,
  );
  server.clock.set(NOW);
  afterAll(() => {
    server.app.server.closeAllConnections();
    return server.close();
  });

  const sql = async (text, ...values) =>
    (await server.database.pool.query(text, values)).rows;

  const traces = () =>
    sql(`select
      (select count(*) from audit_entries
        where action in ('create', 'update', 'delete')) as changes,
      (select count(*) from mails) as mails,
      (select count(*) from alerts) as alerts,
      (select sum(last_number) from counters) as numbers`);

  let listening;
  return Object.assign(server, {
    sql,
    anonymous: verbsOf(new Client(server)),

    /** Opens a loopback port, and gives the server's address. */
    listen: () =>
      (listening ??= server.app.listen({host: '127.0.0.1', port: 0})),

    signIn: async (email = `${unique('user')}@example.com`) =>
      verbsOf(await new Client(server, email).signIn()),

    openOffice: (module, details) => openOffice(server, module, details),

    /** Runs every queued job now, also those waiting for a retry. */
    async runJobs() {
      await sql(`select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs), run_at => now())`);
      await server.drainJobs();
    },

    /** Gives the error of a call that must fail and must change nothing. */
    async refusal(call) {
      const before = await traces();
      const error = await call().then(
        () => expect.unreachable('The call was not refused.'),
        refusal => refusal,
      );
      expect(await traces()).toEqual(before);
      return error;
    },
  });
}

/** Sends calls at once, and sorts their outcomes. A 500 fails the test. */
export async function race(count, call) {
  const outcomes = await Promise.allSettled(
    Array.from({length: count}, (_, index) => call(index)),
  );
  const lost = outcomes.flatMap(({reason}) => reason ?? []);
  expect(lost.filter(({status}) => !(status < 500))).toEqual([]);
  return {won: outcomes.flatMap(({value}) => value ?? []), lost};
}
