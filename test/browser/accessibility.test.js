import {test} from 'vitest';
import {
  collectConsoleProblems,
  findAxeViolations,
} from '../../dev/screenshots/inspectPage';
import {expect, startBrowserTest} from '../support/browser';

const {server, openPhone} = await startBrowserTest();

test('the main screens pass axe and leave the console clean', async () => {
  const office = await server.openOffice('property');
  await office.owner.post('/units', {label: 'A-1'});
  const phone = await openPhone();
  const problems = collectConsoleProblems(phone.page);
  async function inspectScreen(expectedText) {
    await phone.sees(expectedText);
    problems.push(...(await findAxeViolations(phone.page)));
  }

  await inspectScreen('Welcome to Hallkeep');
  await phone.signIn(office.owner.email);
  await inspectScreen(office.name);
  await phone.tap(office.name);
  await inspectScreen('Needs you today');
  await phone.openTab('Inbox');
  await inspectScreen('No alerts yet');
  await phone.openTab('Documents');
  await inspectScreen('No documents yet');
  await phone.openTab('More');
  await inspectScreen('Sign out');
  await phone.openTab('Property');
  await inspectScreen('1 unit');
  await phone.tap('Units');
  await inspectScreen('A-1');
  await phone.tap('Add a unit');
  await inspectScreen('New unit');

  expect(problems).toEqual([]);
});
