import {unzipSync} from 'fflate';
import {test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {
  createInvoice,
  createInvoiceFixture,
  createUnits,
  payInvoice,
  runBilling,
} from '../support/billing';
import {expect, startBrowserTest} from '../support/browser';
import {readPdfText} from '../support/pdfs';

const {server, openPhone, openTile} = await startBrowserTest();

test('a report and its export follow the chosen dates', async () => {
  const office = await createInvoiceFixture(server);
  const paidAt = shiftDay(office.today(), -60);
  await payInvoice(office.owner, office.invoice, 4000, {paidAt});
  const phone = await openTile(office, 'Reports');
  await phone.tap('Collections');
  await phone.sees('Nothing to show');
  await phone.pickDate('From', paidAt);
  await phone.sees('$40.00');
  expect(String(await phone.download('Export as CSV'))).toContain(
    'Cash,40.00,1',
  );
});

test('aged debt leads to a debtor’s statement as a PDF', async () => {
  const phone = await openTile(await createInvoiceFixture(server), 'Reports');
  await phone.tap('Aged debt');
  await phone.tap('A-1');
  await phone.tap('Statement as PDF');
  expect(await readPdfText(await phone.download('Download PDF'))).toContain(
    'Closing balance $100.00',
  );
});

test('a list exports the rows of its chosen filter', async () => {
  const office = await createInvoiceFixture(server);
  await createInvoice(office.owner, {unitId: office.unit.id});
  await payInvoice(office.owner, office.invoice, 4000);
  const phone = await openTile(office, 'Invoices');
  await phone.tap('Partial');
  const csv = String(await phone.download('Export as CSV'));
  expect(csv.match(/INV-\d+/g)).toEqual(['INV-000001']);
});

test('staff are offered no export', async () => {
  const office = await createInvoiceFixture(server);
  const phone = await openTile(office, 'Invoices', {
    user: await office.hire('staff'),
  });
  await phone.sees('A-1');
  await expect(phone.control('Export as CSV')).toHaveCount(0);
});

test('a billing run is mailed', async () => {
  const email = 'mira@example.com';
  const office = await server.openOffice('property');
  const [{id: unitId}] = await createUnits(office.owner, ['A-1', 'A-2']);
  await office.owner.post('/people', {name: 'Mira Tan', email, unitId});
  await runBilling(office.owner);
  const phone = await openTile(office, 'Billing runs');
  await phone.tap('Maintenance');
  await phone.confirm('Mail all invoices', 'Mail every invoice of this run?');
  await phone.sees('Sending 1 e-mail. There is no e-mail address for:');
  await expect
    .poll(() => server.mailbox.to(email))
    .toMatchObject([{attachments: [{filename: 'INV-000001.pdf'}]}]);
});

test('a member downloads their own invoice', async () => {
  const office = await server.openOffice('org');
  const member = await office.hire('member', {name: 'Lena Ortiz'});
  await createInvoice(office.owner, {personId: member.personId});
  const phone = await openPhone(member, office);
  await phone.openTab('Fees');
  await phone.tap('Maintenance');
  expect(await readPdfText(await phone.download('Download PDF'))).toContain(
    'Name Lena Ortiz',
  );
});

test('the owner downloads the whole workspace', async () => {
  const office = await createInvoiceFixture(server);
  const phone = await openPhone(office.owner, office);
  await phone.openTab('More');
  await phone.tap('Workspace settings');
  const entries = unzipSync(await phone.download('Download everything'));
  expect(Object.keys(entries)).toContain('records/invoices.jsonl');
});
