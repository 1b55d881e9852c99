import {test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {
  createInvoice,
  createInvoiceFixture,
  createUnit,
  createUnits,
  payInvoice,
} from '../support/billing';
import {expect, startBrowserTest} from '../support/browser';

const {server, openPhone, openTile} = await startBrowserTest();

const FUTURE_DUE_DATE = {dueDate: '2099-01-01'};

async function submitPayment(phone, amount) {
  await phone.tap('Record payment');
  await phone.fill('Amount', amount);
  await phone.tap('Record payment');
}

async function submitReason(phone, buttonLabel) {
  await phone.tap(buttonLabel);
  await phone.fill('Reason', 'Entered by mistake');
  await phone.tap(buttonLabel);
}

/** Unit A-1 with one resident and an invoice that is 45 days overdue. */
async function createDefaulterFixture(residentFields) {
  const office = await server.openOffice('property');
  const {id: unitId} = await createUnit(office.owner, {label: 'A-1'});
  await office.owner.post('/people', {
    name: 'Mira Tan',
    unitId,
    ...residentFields,
  });
  await createInvoice(office.owner, {
    unitId,
    dueDate: shiftDay(office.today(), -45),
  });
  return office;
}

test('Billing run with duplicates', async () => {
  const office = await server.openOffice('property');
  await createUnits(office.owner, ['A-1', 'A-2', 'A-3']);
  const phone = await openTile(office, 'Billing runs');

  async function previewMayRun() {
    await phone.tap('Run billing');
    await phone.fill('Amount per unit', '180');
    await phone.tap('Period:');
    for (let year = Number(office.today().slice(0, 4)); year > 2025; year--) {
      await phone.tap('Previous year');
    }
    await phone.screenshot('period');
    await phone.tap('May');
    await phone.screenshot('run-form');
    await phone.tap('Preview');
  }

  await previewMayRun();
  await phone.tap('Generate 3 invoices');
  await phone.sees('Invoices created');
  await phone.screenshot('run');
  await phone.back();
  await previewMayRun();
  await phone.sees('3 skipped');
  await phone.screenshot('run-skipped');
  expect(await office.owner.list('/invoices')).toMatchObject(
    Array(3).fill({period: '2025-05', feeType: 'Maintenance'}),
  );
});

test('leaving a run after closing its preview asks for confirmation', async () => {
  const office = await server.openOffice('property');
  await createUnits(office.owner, ['A-1']);
  const phone = await openTile(office, 'Billing runs');
  await phone.tap('Run billing');
  await phone.fill('Amount per unit', '180');
  await phone.tap('Preview');
  await phone.sees('Generate 1 invoice');
  await phone.tap('Close');

  await phone.back();
  await phone.tap('Discard');

  await phone.sees('No billing runs yet');
});

test('Partial payment', async () => {
  const office = await createInvoiceFixture(server, FUTURE_DUE_DATE);
  const phone = await openTile(office, 'Invoices');
  await phone.tap('A-1');
  await submitPayment(phone, '40.00');
  await phone.sees(/^Partial$/);
  await submitPayment(phone, '61.00');
  await phone.sees('This is more than the $60.00 left to pay');
  await phone.screenshot('payment-form');
  await phone.fill('Amount', '60.00');
  await phone.tap('Record payment');
  await phone.sees(/^Paid$/);
  await phone.seesNo('Record payment');
  await expect(
    payInvoice(office.owner, office.invoice, 100),
  ).rejects.toMatchObject({status: 409});
});

test('Defaulter ageing', async () => {
  const email = 'mira@example.com';
  const phone = await openTile(
    await createDefaulterFixture({email}),
    'Defaulters',
  );
  await phone.tap('1–30 days');
  await phone.sees('Nothing matches');
  await phone.tap('31–60 days');
  await phone.sees('45 days late');
  await phone.tap('Send reminder');
  await phone.sees(`Reminder sent to ${email}`);
  await phone.tap('Send reminder');
  await phone.sees('Already reminded in the last 24 hours');
  await expect.poll(() => server.mailbox.to(email)).toHaveLength(1);
});

test('amounts typed 0700 and 50 total 750.00', async () => {
  const office = await server.openOffice('property');
  await createUnit(office.owner, {label: 'A-1'});
  const phone = await openTile(office, 'Units');
  await phone.tap('A-1');
  for (const amount of ['0700', '50']) {
    await phone.tap('Bill');
    await phone.fill('Fee type', 'Repair');
    await phone.fill('Amount', amount);
    await phone.screenshot('invoice-form');
    await phone.tap('Create invoice');
    await phone.sees('No payments yet.');
    await phone.back();
  }
  await phone.sees('$750.00');
});

test('a payment is opened from the dashboard and reversed, and its invoice voided', async () => {
  const office = await createInvoiceFixture(server, FUTURE_DUE_DATE);
  await payInvoice(office.owner, office.invoice, 4000);
  const phone = await openPhone(office.owner, office);
  await phone.tap('$40 of $100 billed');
  await phone.tap('A-1');
  await submitReason(phone, 'Reverse payment');
  await phone.sees(/^Reversed$/);
  await phone.screenshot('payment');
  await phone.tap('Invoice INV-000001');
  await submitReason(phone, 'Void invoice');
  await phone.sees(/^Void$/);
  await phone.screenshot('invoice-void');
});

test('a run by area names the unit without an area', async () => {
  const office = await server.openOffice('property');
  await createUnit(office.owner, {label: 'A-1', areaSqm: 82.5});
  await createUnit(office.owner, {label: 'Kiosk'});
  const phone = await openTile(office, 'Billing runs', {
    viewport: {width: 320},
  });
  await phone.tap('Run billing');
  await phone.tap('Preview');
  await phone.sees('Enter an amount.');
  await phone.tap('Per area');
  await phone.fill('Rate per m²', '2,35');
  await phone.tap('Preview');
  await phone.sees('$193.88 in all');
  await phone.sees('no area to charge for: Kiosk.');
  await phone.screenshot('run-preview');
});

test('reminding a band shows the phone number of a debtor without e-mail', async () => {
  const office = await createDefaulterFixture({phone: '012-345 6789'});
  const phone = await openPhone(office.owner, office);
  await phone.tap('1 invoice overdue');
  await phone.tap('Remind many');
  await phone.tap('31–60 days');
  await phone.screenshot('remind-band');
  await phone.tap('Send reminders');
  await phone.sees('Recorded 1 reminder and sent 0 e-mails.');
  await phone.sees('012-345 6789');
  await phone.screenshot('remind-result');
});

test('a lump sum settles an overdue invoice and its late charge', async () => {
  const phone = await openTile(await createDefaulterFixture(), 'Defaulters');
  await phone.tap('Late charges');
  await phone.tap('Percentage');
  await phone.fill('Percent of the overdue amount', '1.5');
  await phone.screenshot('late-charge-form');
  await phone.tap('Preview');
  await phone.tap('Generate 1 invoice');
  await phone.tap('A-1');
  await phone.tap('Statement');
  await phone.sees('Bal. $101.50');
  await submitPayment(phone, '101.50');
  await phone.sees('Paid up');
  await phone.sees('Bal. $0.00');
});

test('a fee is assigned and billed, and appears in the member’s Fees tab', async () => {
  const office = await server.openOffice('org');
  const member = await office.hire('member', {name: 'Lena Ortiz'});
  await office.owner.post('/people', {name: 'Omar Haddad'});
  const phone = await openTile(office, 'Fees');
  await phone.tap('Add a fee');
  await phone.fill('Name', 'Boat rack');
  await phone.fill('Amount', '35');
  await phone.tap('Chosen members');
  await phone.screenshot('fee-form');
  await phone.tap('Save');
  await phone.tap('Assign');
  await phone.tap('Members:');
  await phone.tap('Lena Ortiz');
  await phone.tap('Done');
  await phone.tap('Assign members');
  await phone.sees('1 member');
  await phone.tap('Run billing');
  await phone.screenshot('fee-run-form');
  await phone.tap('Preview');
  await phone.tap('Generate 1 invoice');

  const memberPhone = await openPhone(member, office);
  await memberPhone.openTab('Fees');
  await expect(
    memberPhone.control(/^Boat rack.*\$35\.00 Unpaid/),
  ).toBeVisible();
});
