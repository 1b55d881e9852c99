import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';

const {server, openPhone} = await startBrowserTest();

test('New workspace', async () => {
  const phone = await openPhone();
  await phone.screenshot('sign-in');
  await phone.signIn('founder@example.com');
  await phone.screenshot('picker-empty');
  await phone.tap('Create workspace');
  await phone.fill('Name', 'Cedar Heights');
  await phone.tap('Property');
  await phone.choose('Currency', 'USD');
  await phone.screenshot('create-workspace');
  await phone.tap('Create workspace');

  await phone.sees('Property · Owner');
  await expect(phone.control('0 Active residents')).toBeVisible();
  await phone.sees('Get started');
  await phone.screenshot('dashboard-empty');

  await phone.tap('Add your units, to do');
  await phone.tap('Add a unit');
  await phone.fill('Label', 'A-1');
  await phone.tap('Save');
  await phone.sees('Vacant');
  await phone.back();
  await expect(phone.control('Add your units, done')).toBeVisible();
});

test('sign-in explains a bad address, a wrong code and the wait', async () => {
  const phone = await openPhone();
  await phone.fill('E-mail', 'ana@');
  await phone.tap('Send code');
  await phone.sees('Enter a valid e-mail address.');
  await phone.fill('E-mail', 'ana@example.com');
  await phone.tap('Send code');
  await phone.sees(/Send a new code in \d+ s/);

  const code = server.mailbox.latestCode('ana@example.com');
  await phone.fill('Code', code === '000000' ? '111111' : '000000');
  await phone.sees('That code is wrong or has expired.');
  await phone.screenshot('code');
  await phone.tap('Use another address');
  await phone.tap('Send code');
  await phone.sees(/Try again in \d+ seconds/);
  await phone.tap('I already have a code');
  await phone.fill('Code', `Your code: ${code}`);
  await phone.sees('No workspaces yet');
});

test('an office keeps its units and residents, and finds the change in the log', async () => {
  const office = await server.openOffice('property');
  await office.owner.post('/units', {label: 'A-2'});
  const phone = await openPhone(office.owner, office);
  await phone.openTab('Property');
  await phone.screenshot('module');
  await phone.tap('Units');
  await phone.tap('Add a unit');
  await phone.fill('Label', 'a-2');
  await phone.fill('Area in m²', '1.204,75');
  await phone.tap('Save');
  await phone.sees('There is already a unit with this label.');
  await phone.screenshot('unit-form');
  await phone.fill('Label', 'A-10');
  await phone.tap('Save');

  await phone.tap('A-10 1,204.75 m²');
  await phone.tap('Add new');
  await phone.fill('Name', 'Mira Tan');
  await phone.back();
  await phone.screenshot('discard');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.sees('Owner since');
  await phone.tap('Edit');
  await phone.fill('Area in m²', '104');
  await phone.tap('Save');
  await phone.sees('104 m²');
  await phone.screenshot('unit');

  await phone.back();
  await phone.back();
  await phone.openTab('More');
  await phone.tap('Audit log');
  await phone.tap('Filter the log');
  await phone.choose('Kind of record', 'Units');
  await phone.pickDate('From', office.today());
  await phone.screenshot('audit-filter');
  await phone.tap('Apply');
  await phone.seesNo('Mira Tan');
  await phone.screenshot('audit');
  await phone.tap(/changed unit A-10/);
  await phone.sees('1,204.75');
  await phone.screenshot('audit-entry');
});

test('a role change and a suspension reach an open app', async () => {
  const office = await server.openOffice('property');
  const owner = await openPhone(office.owner, office);
  await owner.openTab('More');
  await owner.screenshot('more');
  await owner.tap('Team and roles');
  await owner.tap('Invite someone');
  await owner.fill('E-mail', 'priya@example.com');
  await owner.tap('Send invitation');
  await owner.tap('priya@example.com');

  const colleague = await openPhone({email: 'priya@example.com'}, office);
  await colleague.sees('Property · Staff');
  await owner.sees('Active');
  await owner.tap('Change role');
  await owner.tap('Manager');
  await owner.screenshot('change-role');
  await owner.tap('Save');
  await colleague.sees('Property · Manager');
  await owner.tap('Suspend');
  await colleague.sees('Suspended');
});

test('a long list pages as it scrolls, and stays whole after a change', async () => {
  const office = await server.openOffice('property');
  for (let number = 1; number <= 120; number++) {
    await office.owner.post('/units', {label: `U-${number}`});
  }
  const phone = await openPhone(office.owner, office);
  await phone.openTab('Property');
  await phone.tap('Units');
  await phone.control('U-3').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.text('U-120')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});

  await office.owner.post('/units', {label: 'U-119b'});
  await phone.sees('U-119b');
});

test('sign-out leaves nothing on the phone', async () => {
  const office = await server.openOffice('property');
  const phone = await openPhone(office.owner, office);
  await phone.openTab('More');
  await phone.tap('Sign out');
  await phone.sees('Welcome to Hallkeep');
  await expect
    .poll(() => phone.page.evaluate('JSON.stringify(localStorage)'))
    .not.toMatch(/Maple Court|Token|example\.com/);
});
