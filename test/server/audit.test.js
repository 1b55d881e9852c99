import {expect, test} from 'vitest';
import {NOW, startTestServer} from '../support/testServer';

const server = await startTestServer();
const behindProxy = await startTestServer({TRUSTED_PROXIES: '127.0.0.1'});

const unaudited = {
  alerts: 'bookkeeping',
  anniversary_checkpoints: 'bookkeeping',
  audit_entries: 'the log itself',
  audit_seal_cursor: 'bookkeeping',
  audit_seals: 'the seals of the log',
  ballots: 'logged by castBallot, without the receipt or the choice',
  counters: 'bookkeeping',
  file_chunks: 'file bytes',
  idempotent_replies: 'bookkeeping',
  import_previews: 'derived from the file of an audited import',
  import_problems: 'derived from the file of an audited import',
  job_heartbeats: 'bookkeeping',
  kysely_migration: 'bookkeeping',
  kysely_migration_lock: 'bookkeeping',
  mails: 'bookkeeping',
  one_time_codes: 'secrets',
  points_accounts: 'sums of the audited points_entries',
  poll_secrets: 'secrets',
  poll_tallies: 'anonymous tallies',
  poll_voters: 'an append-only snapshot of audited memberships',
  rate_limits: 'bookkeeping',
  seal_keys: 'secrets',
  session_tokens: 'secrets',
  sessions: 'accounts',
  signing_links: 'secrets',
  stock_movements: 'append-only details of audited catalog_items changes',
  tenant_record: 'an empty template',
  threads: 'bookkeeping',
  users: 'accounts',
};

test('every table is audited or has a stated exemption', async () => {
  const tables = await server.sql(`
    select relname from pg_class c
    where relnamespace = 'public'::regnamespace and relkind = 'r' and 3 <> (
      select count(*) from pg_trigger
      where tgrelid = c.oid and tgfoid = 'write_audit_entries'::regproc)`);
  expect(tables.map(({relname}) => relname).sort()).toEqual(
    Object.keys(unaudited).sort(),
  );
});

test('a change is logged with its actor, device, time, before and after', async () => {
  const {owner} = await server.openOffice('property');
  const {id} = await owner.post('/units', {label: 'A-1'});
  const headers = {'x-device-id': 'phone-7'};
  await owner.patch(`/units/${id}`, {version: 1, areaSqm: 82.5}, {headers});
  expect(await owner.list('/audit', {entityId: id})).toMatchObject([
    {
      action: 'update',
      entity: 'units',
      actorId: owner.userId,
      deviceId: 'phone-7',
      at: NOW,
      before: {areaSqm: null},
      after: {areaSqm: 82.5},
    },
    {action: 'create', before: null, after: {label: 'A-1'}},
  ]);
});

test.each([
  ['ignored by default', server, '127.0.0.1'],
  ['taken from a trusted proxy', behindProxy, '203.0.113.9'],
])('a forwarded address is %s', async (_, chosen, ip) => {
  const {owner} = await chosen.openOffice('property');
  const headers = {'x-forwarded-for': '203.0.113.9'};
  await owner.post('/units', {label: 'A-1'}, {headers});
  expect(await owner.list('/audit', {entity: 'units'})).toMatchObject([{ip}]);
});

test('the log filters by user, and by day in the workspace’s zone', async () => {
  const {owner, hire} = await server.openOffice('property');
  const manager = await hire('manager');
  server.clock.set('2025-05-19T15:59:00Z');
  await owner.post('/units', {label: 'Monday'});
  server.clock.set('2025-05-19T16:00:00Z');
  await manager.post('/units', {label: 'Tuesday'});

  const labels = async filters =>
    (await owner.list('/audit', {entity: 'units', ...filters})).map(
      ({after}) => after.label,
    );
  expect(await labels()).toEqual(['Tuesday', 'Monday']);
  expect(await labels({to: '2025-05-19'})).toEqual(['Monday']);
  expect(await labels({from: '2025-05-20'})).toEqual(['Tuesday']);
  expect(await labels({actorId: manager.userId})).toEqual(['Tuesday']);
});

test.each([
  "update audit_entries set action = 'nothing'",
  'delete from audit_entries',
  'truncate audit_entries',
  'update audit_seals set number = 0',
  'delete from audit_seals',
])('"%s" fails in SQL', async statement => {
  await expect(server.sql(statement)).rejects.toThrow('append-only');
});
