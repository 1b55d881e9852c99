import {expect, test} from 'vitest';
import {listenAs} from '../support/eventStream';
import {createGateFixture} from '../support/gateFixture';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const twin = await startTestServer({
  DATABASE_URL: server.services.settings.DATABASE_URL,
});

// Everyone hears of a new name, so it marks the end of what a stream was sent.
const rename = ({owner}) => owner.patch('', {version: 1, name: 'Renamed'});

test('a write on one server reaches a listener on another', async () => {
  const office = await server.openOffice('property');
  const stream = await listenAs(office.owner, office, twin);
  await office.owner.post('/units', {label: 'A-1'});
  await stream.hears('units');
  expect(stream.heard).not.toContain('people');
});

test('a member hears of their own unit, and not of a neighbour’s', async () => {
  const office = await server.openOffice('property');
  const {owner} = office;
  const home = await owner.post('/units', {label: 'A-1'});
  const next = await owner.post('/units', {label: 'A-2'});
  const member = await office.hire('member', {unitId: home.id});
  const stream = await listenAs(member, office);

  await owner.patch(`/units/${next.id}`, {version: 1, areaSqm: 50});
  await rename(office);
  await stream.hears('workspace');
  expect(stream.heard).toEqual(['workspace']);
  await owner.patch(`/units/${home.id}`, {version: 1, areaSqm: 50});
  await stream.hears('units');
});

test('a stream closes on suspension and on sign-out', async () => {
  const office = await server.openOffice('property');
  const {owner} = office;
  const guard = await office.hire('guard');
  const streams = [
    await listenAs(guard, office, twin),
    await listenAs(owner, office),
  ];

  await owner.patch(`/memberships/${guard.membershipId}`, {
    version: 2,
    status: 'suspended',
  });
  await owner.account.post('/auth/sign-out', owner.client.tokens);
  expect(await Promise.all(streams.map(({closed}) => closed))).toHaveLength(2);
});

test('losing the listening connection closes streams, and new ones work', async () => {
  const office = await server.openOffice('property');
  const first = await listenAs(office.owner, office);
  await server.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen hallkeep%'`);
  await first.closed;

  await expect
    .poll(() => server.services.changes.isListening, {timeout: 10_000})
    .toBe(true);
  const second = await listenAs(office.owner, office);
  await rename(office);
  await second.hears('workspace');
});

test('a guard who lives in a billed unit receives nothing about invoices', async () => {
  const {office, owner, unit} = await createGateFixture(server);
  const guard = await office.hire('guard', {unitId: unit.id});
  const stream = await listenAs(guard, office);
  const invoice = await owner.post('/invoices', {
    unitId: unit.id,
    period: '2025-05',
    feeType: 'Maintenance',
    amountMinor: 10_000,
    dueDate: '2025-05-01',
  });
  await owner.post(`/invoices/${invoice.id}/reminders`);
  await rename(office);
  await stream.hears('workspace');
  expect(stream.heard).toEqual(['workspace']);
  expect(await guard.account.list('/alerts')).toEqual([]);
});

test('a resident’s stream has no event for a neighbour’s visitor', async () => {
  const {office, owner, createVisitor} = await createGateFixture(server);
  const home = await owner.post('/units', {label: 'B-1'});
  const resident = await office.hire('member', {unitId: home.id});
  const stream = await listenAs(resident, office);
  await createVisitor({walkIn: true});
  await rename(office);
  await stream.hears('workspace');
  expect(stream.heard).toEqual(['workspace']);
});
