import {test} from 'vitest';
import {startBrowserTest} from '../support/browser';

const {server, openPhone} = await startBrowserTest();

async function openEmptyWorkspace(module) {
  const office = await server.openOffice(module);
  return openPhone(office.owner, office);
}

/** Opens a step, taps `before`, types `values`, taps `after`, and returns to the dashboard. */
async function completeStep(phone, step, actions) {
  const {before = [], values = {}, after = ['Save'], expected} = actions;
  for (const name of [`${step}, to do`, ...before]) {
    await phone.tap(name);
  }
  for (const [label, value] of Object.entries(values)) {
    await phone.fill(label, value);
  }
  for (const name of after) {
    await phone.tap(name);
  }
  await phone.sees(expected);
  await phone.screenshot(step);
  await phone.back();
}

const inviteTeam = phone =>
  completeStep(phone, 'Invite your team', {
    before: ['Invite someone'],
    values: {'E-mail': 'priya@example.com'},
    after: ['Send invitation'],
    expected: 'priya@example.com',
  });

const addPerson = (phone, noun) =>
  completeStep(phone, `Add your ${noun}s`, {
    before: [`Add a ${noun}`],
    values: {Name: 'Mira Tan'},
    expected: 'Mira Tan',
  });

test('Get started leads a business to its first sale', async () => {
  const phone = await openEmptyWorkspace('business');
  await completeStep(phone, 'Add what you sell', {
    before: ['Add an item'],
    values: {Name: 'Flat white', Price: '4.75'},
    expected: 'Flat white',
  });
  await completeStep(phone, 'Set up tiers and points', {
    before: ['Add a tier'],
    values: {Name: 'Regular', 'Minimum points': '0'},
    expected: 'From 0 points',
  });
  await addPerson(phone, 'customer');
  await completeStep(phone, 'Make your first sale', {
    after: ['Flat white', 'Charge', 'Cash'],
    expected: '#1',
  });
  await phone.sees('4 of 5 done');
  await inviteTeam(phone);

  await phone.sees('Sales by day');
  await phone.seesNo('Get started');
});

test('Get started leads a property office to its first billing', async () => {
  const phone = await openEmptyWorkspace('property');
  await completeStep(phone, 'Add your units', {
    before: ['Add a unit'],
    values: {Label: 'A-1'},
    expected: 'A-1',
  });
  await completeStep(phone, 'Run your first billing', {
    values: {'Amount per unit': '180'},
    after: ['Preview', 'Generate 1 invoice'],
    expected: 'Invoices created',
  });

  await phone.sees('of $180 billed');
});

test('Get started leads an organisation to its first billing', async () => {
  const phone = await openEmptyWorkspace('org');
  await addPerson(phone, 'member');
  await completeStep(phone, 'Set your fees', {
    values: {Name: 'Membership', Amount: '60'},
    expected: 'This fee has not been billed yet.',
  });
  await completeStep(phone, 'Run your first billing', {
    after: ['Run billing', 'Membership', 'Preview', 'Generate 1 invoice'],
    expected: 'Invoices created',
  });
  await phone.back();

  await phone.sees('of $60 billed');
});
