import {test} from 'vitest';
import {createInvoiceFixture, payInvoice} from '../support/billing';
import {expect, startBrowserTest} from '../support/browser';
import {openPublicPage} from '../support/publicPage';
import {tamperWithLog} from '../support/seals';

const environment = await startBrowserTest();
const {server, openPhone} = environment;

const NARROW_PHONE = {width: 320, height: 844};

async function createPaidOffice() {
  const office = await createInvoiceFixture(server);
  await office.owner.account.patch('/me', {displayName: 'Ana Lim'});
  await payInvoice(office.owner, office.invoice, 4000);
  const verifyHistory = () => office.owner.get('/audit/verify');
  await expect.poll(verifyHistory).toMatchObject({unsealedEntries: 0});
  return {...office, head: (await verifyHistory()).head};
}

async function openMenuRow(user, office, label, size) {
  const phone = await openPhone(user, office, size);
  await phone.openTab('More');
  await phone.tap(label);
  return phone;
}

test('Verify history shows the entry that was changed', async () => {
  const office = await createPaidOffice();
  const phone = await openMenuRow(
    office.owner,
    office,
    'Verify history',
    NARROW_PHONE,
  );
  await phone.sees('History is intact');
  await phone.screenshot('history-intact');

  await tamperWithLog(
    server,
    `update audit_entries set ip = null where workspace_id = '${office.id}' and entity = 'payments'`,
  );
  await phone.tap('Check again');
  await phone.sees('An entry was changed after it was sealed.');
  await phone.screenshot('history-altered');
  await phone.tap('Ana Lim recorded a payment of $40.00 on INV-000001');
  await phone.sees('RCT-000001');
  await phone.screenshot('history-entry');
});

test('Check the books names a difference', async () => {
  const office = await createPaidOffice();
  const phone = await openMenuRow(office.owner, office, 'Check the books');
  await phone.sees('The books balance');
  await phone.screenshot('books-balanced');

  await server.sql(
    'update invoices set paid_minor = 9000 where workspace_id = $1',
    office.id,
  );
  await phone.tap('Check again');
  await phone.sees(
    'INV-000001 shows $90.00 paid, but its payments total $40.00.',
  );
  await phone.screenshot('books-different');
});

test('a receipt’s link confirms its seal', async () => {
  const {head} = await createPaidOffice();
  const page = await openPublicPage(environment, `/check?seal=${head}`);
  await page.sees(/This seal is genuine.*Maple Court/);
  await page.screenshot('seal-confirmed');
});

test('signing out a device returns it to Sign-in', async () => {
  const office = await server.openOffice('property');
  const lostPhone = await openPhone(office.owner, office);
  const phone = await openMenuRow(
    office.owner,
    office,
    'Signed-in devices',
    NARROW_PHONE,
  );
  await phone.sees('This device');
  await phone.screenshot('devices');
  await phone.tap('Sign out device');
  await phone.sees('Sign out Browser preview?');
  await phone.tap('Sign out device');
  await expect(lostPhone.control('Send code')).toBeVisible();
});

test('an owner deletes their account after handing over', async () => {
  const office = await server.openOffice('property');
  const phone = await openMenuRow(
    office.owner,
    office,
    'Delete my account',
    NARROW_PHONE,
  );
  await phone.sees('Hand over first');
  await phone.screenshot('delete-blocked');

  await office.hire('owner');
  await phone.tap('Send code to confirm');
  await phone.sees('Check your mail');
  await phone.fill('Code', server.mailbox.latestCode(office.owner.email));
  await phone.screenshot('delete-code');
  await phone.tap('Delete my account');
  await phone.sees('Your account is deleted');
  await expect(phone.control('Send code')).toBeVisible();
});
