import {expect, test} from 'vitest';
import {REASON, createUnit, runBilling} from '../support/billing';
import {addFacility, buildInterval} from '../support/facilities';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;

const buildLockStatement = ([table, id]) =>
  `select from ${table} where id = '${id}' for no key update`;

const listBlockedSessions = () =>
  server.sql(`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);

/** Asserts that `sendRequest` waits for `firstRow` without holding `secondRow`. */
async function expectLockOrder(firstRow, secondRow, sendRequest) {
  const connection = await server.database.pool.connect();
  await connection.query(`begin; ${buildLockStatement(firstRow)}`);
  const response = sendRequest();
  try {
    await expect.poll(listBlockedSessions, {timeout: 10_000}).toHaveLength(1);
    const {rowCount} = await connection.query(
      `${buildLockStatement(secondRow)} skip locked`,
    );
    expect(rowCount).toBe(1);
  } finally {
    await connection.query('rollback');
    connection.release();
    await response;
  }
}

test('suspending a person locks the workspace first, as a membership change does', async () => {
  const {personId} = await office.hire('member');
  const {version} = await owner.get(`/people/${personId}`);
  await expectLockOrder(['workspaces', office.id], ['people', personId], () =>
    owner.patch(`/people/${personId}`, {version, status: 'suspended'}),
  );
});

test('moving a booking locks the facility first, as a closure does', async () => {
  const facility = await addFacility(office);
  const person = await owner.post('/people', {name: 'Mira Tan'});
  const {id, version} = await owner.post('/bookings', {
    facilityId: facility.id,
    personId: person.id,
    ...buildInterval(office, '10:00-11:00'),
  });
  await expectLockOrder(['facilities', facility.id], ['bookings', id], () =>
    owner.patch(`/bookings/${id}`, {
      version,
      ...buildInterval(office, '12:00-13:00'),
    }),
  );
});

test('voiding a run locks its invoices first, as voiding one invoice does', async () => {
  await createUnit(owner);
  const run = await runBilling(owner);
  const [invoice] = await owner.list('/invoices');
  await expectLockOrder(
    ['invoices', invoice.id],
    ['billing_runs', run.id],
    () => owner.post(`/billing-runs/${run.id}/void`, REASON),
  );
});
