import {expect, test} from 'vitest';
import {runImport} from '../support/imports';
import {startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const server = await startTestServer();

const UNITS = ['Unit', 'A-1'];
const ARREARS = ['Unit,Amount,Due date', 'A-1,180.00,2025-01-31'];

async function createFixture() {
  const {owner} = await server.openOffice('property');
  const email = `${unique('resident')}@example.com`;
  await runImport(owner, 'units', UNITS);
  return {
    importArrears: () => runImport(owner, 'invoices', ARREARS),
    importResident: () =>
      runImport(owner, 'people', ['Name,E-mail,Unit', `Mira,${email},A-1`]),
    /** Returns the mails that the resident then has. */
    async sendReminder() {
      const [invoice] = await owner.list('/defaulters');
      await owner.post(`/invoices/${invoice.id}/reminders`);
      await server.runJobs();
      return server.mailbox.to(email);
    },
  };
}

test('a resident imported before the arrears is reminded of them', async () => {
  const fixture = await createFixture();
  await fixture.importResident();
  await fixture.importArrears();
  expect(await fixture.sendReminder()).toHaveLength(1);
});

test('a resident imported days after the arrears is reminded of them', async () => {
  const fixture = await createFixture();
  await fixture.importArrears();
  server.clock.advance({days: 3});
  await fixture.importResident();
  expect(await fixture.sendReminder()).toHaveLength(1);
});

test('a resident imported months later is not told of earlier arrears', async () => {
  const fixture = await createFixture();
  await fixture.importArrears();
  server.clock.advance({days: 90});
  await fixture.importResident();
  expect(await fixture.sendReminder()).toEqual([]);
});
