import {expect, onTestFinished, test} from 'vitest';
import {theServer} from '../../server/src/platform/scopes';
import {sealAuditLog} from '../../server/src/seals/sealAuditLog';
import {verifyHistory} from '../../server/src/seals/verifyHistory';
import {writeIn} from '../../server/src/workspaces/enterWorkspace';
import {beginTransaction, createSealedOffice} from '../support/seals';
import {startTestServer} from '../support/testServer';

const INITIAL_ENTRY_COUNT = 6;

const server = await startTestServer();
const {DATABASE_URL} = server.services.settings;
const secondServer = await startTestServer({DATABASE_URL});
const otherDatabaseServer = await startTestServer();

async function beginUnitInsert(office) {
  const transaction = await beginTransaction(office.server);
  await transaction.query(
    "insert into units (workspace_id, label) values ($1, 'Slow')",
    [office.id],
  );
  return transaction;
}

const buildIntactReport = newEntryCount => ({
  intact: true,
  sealedEntries: INITIAL_ENTRY_COUNT + newEntryCount,
  verifiedEntries: INITIAL_ENTRY_COUNT + newEntryCount,
  unsealedEntries: 0,
  nextSeal: null,
  problem: null,
});

test('an untouched log is intact and has a head', async () => {
  const office = await createSealedOffice(server);
  expect(await office.verify()).toMatchObject({
    ...buildIntactReport(0),
    head: expect.stringMatching(/^([\dA-F]{4}-){4}[\dA-F]{4}$/),
    lateSealAt: null,
  });
});

test('an entry that commits after a later one is sealed', async () => {
  const office = await createSealedOffice(server);
  const transaction = await beginUnitInsert(office);
  await office.createUnit('Fast');
  await sealAuditLog(server.services);
  await sealAuditLog(secondServer.services);
  await transaction.query('commit');
  expect(await office.verify()).toMatchObject(buildIntactReport(2));
});

test('an entry behind an open write is reported as unsealed, not as a problem', async () => {
  const office = await createSealedOffice(server);
  const transaction = await beginUnitInsert(office);
  await office.createUnit('Fast');
  const report = await office.verify();
  await transaction.query('rollback');
  expect(report).toMatchObject({intact: true, unsealedEntries: 1});
});

test('a rolled-back write does not block later entries', async () => {
  const office = await createSealedOffice(server);
  const transaction = await beginUnitInsert(office);
  await office.createUnit('Fast');
  await sealAuditLog(server.services);
  await transaction.query('rollback');
  expect(await office.verify()).toMatchObject(buildIntactReport(1));
});

/** Runs `work` while the server has an uncommitted unit in `office`. */
const runDuringWrite = (office, work) =>
  writeIn(server.services, office.id, theServer, async ({db}) => {
    await db
      .insertInto('units')
      .values({workspaceId: office.id, label: 'Slow'})
      .execute();
    return work();
  });

test('an open write in another workspace does not delay sealing', async () => {
  const busyOffice = await createSealedOffice(server);
  const office = await createSealedOffice(server);
  const report = await runDuringWrite(busyOffice, async () => {
    await office.createUnit('Fast');
    return office.verify();
  });
  expect(report).toMatchObject(buildIntactReport(1));
});

test('a slow write is sealed after other workspaces have passed it', async () => {
  const busyOffice = await createSealedOffice(server);
  const office = await createSealedOffice(server);
  await runDuringWrite(busyOffice, async () => {
    await busyOffice.createUnit('Fast');
    await office.createUnit('Fast');
    await sealAuditLog(server.services);
    await sealAuditLog(server.services);
  });
  expect(await busyOffice.verify()).toMatchObject(buildIntactReport(2));
});

test('an open write in another database does not delay sealing', async () => {
  await beginUnitInsert(await otherDatabaseServer.openOffice('property'));
  const office = await createSealedOffice(server);
  expect(await office.verify()).toMatchObject(buildIntactReport(0));
});

test('two servers that seal during concurrent writes build one chain', async () => {
  const offices = [
    await createSealedOffice(server),
    await createSealedOffice(server),
  ];
  const writeAndSeal = async (office, {services}, prefix) => {
    for (let index = 0; index < 15; index += 1) {
      await office.createUnit(`${prefix}-${index}`);
      await sealAuditLog(services);
    }
  };
  await Promise.all(
    offices.flatMap(office => [
      writeAndSeal(office, server, 'C'),
      writeAndSeal(office, secondServer, 'D'),
      writeAndSeal(office, secondServer, 'E'),
    ]),
  );
  for (const office of offices) {
    expect(await office.verify()).toMatchObject(buildIntactReport(45));
  }
});

test('verification resumes at nextSeal when maxEntries ends a request', async () => {
  const office = await createSealedOffice(server);
  await server.sql(
    `insert into audit_entries (workspace_id, action, entity)
    select $1, 'create', 'units' from generate_series(1, 22000)`,
    office.id,
  );
  const first = await office.verify({maxEntries: 1});
  expect(first.verifiedEntries).toBeLessThan(first.sealedEntries);
  expect(
    await office.verify({maxEntries: 1, fromSeal: first.nextSeal}),
  ).toMatchObject(buildIntactReport(22_000));
});

test('a running server seals new entries without a request', async () => {
  const office = await createSealedOffice(otherDatabaseServer);
  await otherDatabaseServer.startJobs();
  await office.createUnit('C-1');
  await expect
    .poll(() => verifyHistory(otherDatabaseServer.services, office.id), {
      timeout: 30_000,
    })
    .toMatchObject(buildIntactReport(1));
});

test('an entry that waited out a stopped server is sealed, and noted as late', async () => {
  const office = await createSealedOffice(server);
  await office.createUnit('C-1');
  const stoppedAt = server.clock.now();
  onTestFinished(() => server.clock.set(stoppedAt));
  server.clock.advance({hours: 3});
  expect(await office.verify()).toMatchObject({
    ...buildIntactReport(1),
    lateSealAt: server.clock.now().toISOString(),
  });
});

test('correcting a clock that ran ahead leaves the history intact', async () => {
  const office = await createSealedOffice(server);
  await office.createUnit('C-1');
  const fastClock = {now: () => new Date('2025-06-01T00:00:00Z')};
  await sealAuditLog({...server.services, clock: fastClock});
  await office.createUnit('C-2');
  expect(await office.verify()).toMatchObject(buildIntactReport(2));
});
