import {expect, inject, onTestFinished, test} from 'vitest';
import {
  administer,
  createDatabase,
  databaseUrl,
} from '../../dev/server/databases';
import {startDevServer} from '../../dev/server/startDevServer';
import {lockTable} from '../support/locks';
import {startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const server = await startTestServer();
const shortTimeoutServer = await startTestServer({
  STATEMENT_TIMEOUT_SECONDS: '2',
});

const createUnit = ({owner}) =>
  owner.raw('POST', '/units', {
    body: {label: 'A-1'},
    headers: {'idempotency-key': 'unit'},
  });

/** Drops the connection after the unit's insert and before its commit. */
async function interruptCreateUnit(office) {
  const lock = await lockTable(server, 'idempotent_replies');
  const response = createUnit(office);
  await lock.disconnectBlockedWrite();
  await lock.release();
  return response;
}

test('a write that loses its connection returns 503 and is rolled back', async () => {
  const office = await server.openOffice('property');
  expect((await interruptCreateUnit(office)).statusCode).toBe(503);
  expect(await office.owner.list('/units')).toEqual([]);
});

test('the retry of an interrupted write saves it once', async () => {
  const office = await server.openOffice('property');
  await interruptCreateUnit(office);
  expect((await createUnit(office)).statusCode).toBe(200);
  expect(await office.owner.list('/units')).toHaveLength(1);
});

test('a statement that exceeds the timeout returns 503', async () => {
  const office = await shortTimeoutServer.openOffice('property');
  await lockTable(shortTimeoutServer, 'units');
  expect((await createUnit(office)).statusCode).toBe(503);
});

test('a database that refuses connections gives 503 until it accepts them', async () => {
  const user = await server.signIn();
  const getStatus = async () => (await user.raw('GET', '/me')).statusCode;
  const [{name}] = await server.sql('select current_database() as name');
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
  );
  await expect
    .poll(() => server.database.pool.totalCount, {timeout: 30_000})
    .toBe(0);
  expect(await getStatus()).toBe(503);

  await administer(`alter database ${name} allow_connections true`);
  expect(await getStatus()).toBe(200);
});

test('servers that start together on an empty database all serve', async () => {
  const name = unique(`${inject('template')}_`);
  await createDatabase(name);
  const servers = await Promise.all(
    [1, 2].map(() => startDevServer({DATABASE_URL: databaseUrl(name)})),
  );
  onTestFinished(() => Promise.all(servers.map(({close}) => close())));
  for (const {app} of servers) {
    expect((await app.inject('/health')).statusCode).toBe(200);
  }
});
