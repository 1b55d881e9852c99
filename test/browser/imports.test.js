import {test} from 'vitest';
import {formatMoney, shiftDay, toMajor} from '@hallkeep/contract';
import {createInvoiceFixture} from '../support/billing';
import {expect, startBrowserTest} from '../support/browser';

const {server, openPhone, openTile} = await startBrowserTest();

const NARROW_VIEWPORT = {width: 320, height: 640};

const chooseFile = (phone, name, lines) =>
  phone.upload('Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });

async function tapAndConfirm(phone, label) {
  await phone.tap(label);
  await phone.sees(`${label}?`);
  await phone.tap(label);
}

async function returnToTabs(phone, screenCount) {
  for (let index = 0; index < screenCount; index++) {
    await phone.back();
  }
}

test('from an empty workspace to 800 units with arrears, a billed month and a matched statement', async () => {
  const FEE_MINOR = 18_000;
  const units = Array.from({length: 800}, (_, index) => ({
    label: `A-${Math.floor(index / 20) + 1}-${(index % 20) + 10}`,
    arrearsMinor: index % 4 === 0 ? 90_001 + index * 137 : 0,
    paidMinor: index % 5 === 0 ? 0 : FEE_MINOR - (index % 3) * 1234,
  }));
  const expectedOwedMinor = units.reduce(
    (sum, unit) => sum + unit.arrearsMinor + FEE_MINOR - unit.paidMinor,
    0,
  );
  const office = await server.openOffice('property');
  const today = office.today();
  const phone = await openPhone(office.owner, office);

  await phone.sees('Get started');
  await phone.screenshot('checklist');
  await phone.tap('Import from a file');
  await phone.screenshot('new-import');
  await chooseFile(phone, 'Unit register.csv', [
    'Unit register;;;',
    'Unit no.;Area (m²);Owner;Owner phone',
    ...units.map(
      ({label}, index) => `${label};82,5;Owner ${index};0123${400_000 + index}`,
    ),
  ]);
  await phone.sees('First rows, as read');
  await phone.screenshot('units-preview');
  await tapAndConfirm(phone, 'Import 800 units');
  await phone.sees('See units');
  await phone.back();

  await phone.tap('Unpaid invoices');
  await chooseFile(phone, 'Arrears.csv', [
    'Unit,Amount,Due date',
    ...units
      .filter(({arrearsMinor}) => arrearsMinor > 0)
      .map(
        ({label, arrearsMinor}) =>
          `${label},"${formatMoney(arrearsMinor, 'USD')}",${shiftDay(today, -75)}`,
      ),
  ]);
  await tapAndConfirm(phone, 'Import 200 invoices');
  await phone.sees('See unpaid invoices');
  await phone.screenshot('invoices-imported');
  await returnToTabs(phone, 2);

  await phone.openTab('Property');
  await phone.tap('Billing runs');
  await phone.tap('Run billing');
  await phone.fill('Amount per unit', toMajor(FEE_MINOR, 'USD'));
  await phone.pickDate('Due date', shiftDay(today, -1));
  await phone.tap('Preview');
  await phone.tap('Generate 800 invoices');
  await phone.sees('Invoices created');
  await returnToTabs(phone, 2);

  await phone.tap('Bank');
  await chooseFile(phone, 'Statement.csv', [
    'Date,Description,Debit,Credit',
    `${today},LIFT REPAIR,950.00,`,
    ...units
      .filter(({paidMinor}) => paidMinor > 0)
      .map(
        ({label, paidMinor}) =>
          `${today},TRANSFER ${label},,${toMajor(paidMinor, 'USD')}`,
      ),
  ]);
  await phone.sees('Review credits');
  await phone.screenshot('statement-preview');
  await phone.tap('Review credits');
  await phone.sees('A-1-11, by unit');
  await phone.screenshot('credits');
  await tapAndConfirm(phone, 'Confirm 640 credits');
  await phone.sees('Recorded 640');
  await returnToTabs(phone, 2);
  await phone.screenshot('recent-files');
  await phone.back();
  await phone.screenshot('tiles');

  await phone.tap('Reports');
  await phone.tap('Aged debt');
  await phone.sees(formatMoney(expectedOwedMinor, 'USD'));
});

test('a column, a date order and a problem row are settled before importing', async () => {
  const office = await server.openOffice('org');
  const phone = await openPhone(office.owner, office, NARROW_VIEWPORT);
  await phone.tap('Add your members');
  await phone.sees('No members yet');
  await phone.screenshot('narrow-empty-list');
  await phone.tap('Import from a file');
  await chooseFile(phone, 'Members.xls', ['Old format']);
  await phone.sees('This is an old .xls file');
  await phone.screenshot('narrow-refused');
  await chooseFile(phone, 'Members.csv', [
    'Rower,E-mail,Joined',
    'Ines Roy,ines@example.com,03/04/2024',
    ...['Tom', 'Uma', 'Vic', 'Wen'].map(name => `${name},none yet,05/06/2024`),
  ]);

  await phone.sees('No column is matched to “Name”');
  await phone.screenshot('narrow-blocked');
  await phone.tap('Rower');
  await phone.screenshot('narrow-column-sheet');
  await phone.tap('Name');
  await phone.sees('can be read in two ways');
  await phone.tap('Day first');
  await phone.tap('See all');
  await phone.sees('Row 6');
  await phone.screenshot('narrow-problems');
  await phone.back();
  await expect(phone.control('Import 1 member')).toBeDisabled();
  await phone.tap('Leave out 4 rows with problems');
  await phone.screenshot('narrow-preview');
  await tapAndConfirm(phone, 'Import 1 member');
  await phone.sees('See members');
  expect(await office.owner.list('/people')).toMatchObject([
    {name: 'Ines Roy', joinedAt: '2024-04-03'},
  ]);
});

test('an unmatched credit is matched by hand and confirmed', async () => {
  const office = await createInvoiceFixture(server);
  const phone = await openTile(office, 'Bank', {viewport: NARROW_VIEWPORT});
  await chooseFile(phone, 'Statement.csv', [
    'Date,Description,Amount',
    `${office.today()},CASH DEPOSIT AT HARBOUR ROAD BRANCH MACHINE 0042,75.00`,
  ]);
  await phone.tap('Review credits');
  await phone.sees('Not matched to anyone');
  await phone.screenshot('narrow-unmatched');
  await phone.tap('Choose who paid');
  await phone.screenshot('narrow-debtor-sheet');
  await phone.tap('A-1');
  await tapAndConfirm(phone, 'Confirm 1 credit');
  await phone.sees('Recorded 1');
  expect(await office.owner.list('/payments')).toMatchObject([
    {debtorName: 'A-1', amountMinor: 7500},
  ]);
});
