import {test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {expect, startBrowserTest} from '../support/browser';
import {createActivityAs} from '../support/posts';

const {server, openPhone} = await startBrowserTest();

const openClub = () => server.openOffice('org', {name: 'Rowing Club'});

test('a secretary plans an activity, fills it and ticks attendance', async () => {
  const office = await openClub();
  await office.owner.post('/people', {name: 'Mira Tan'});
  const phone = await openPhone(office.owner, office);
  await phone.tap('Plan an activity');
  await phone.fill('Title', 'Sculling clinic');
  await phone.fill('Text', 'One hour with the head coach.');
  await phone.pickDate('Date', shiftDay(office.today(), 3));
  await phone.fill('Places', '1');
  await phone.screenshot('activity-form');
  await phone.tap(/^Publish$/);

  await phone.tap('Sign-up list');
  await phone.tap('Sign up a member');
  await phone.tap('Mira Tan');
  await phone.sees('1 of 1 place taken');
  await phone.tap('Mira Tan');
  await expect(phone.control('Mira Tan')).toBeChecked();
  await phone.sees('1 attended');
});

test('a member signs up for an activity and cancels', async () => {
  const office = await openClub();
  await createActivityAs(office.owner, {capacity: 3});
  const phone = await openPhone(await office.hire('member'), office);
  await phone.openTab('Activities');
  await phone.tap('Sign me up');
  await phone.sees('1 of 3 places taken');
  await phone.tap('Cancel my sign-up');
  await phone.sees('Give up your place?');
  await phone.tap('Cancel my sign-up');
  await phone.sees('0 of 3 places taken');
});

test('a secretary approves more applicants than one page holds', async () => {
  const office = await openClub();
  for (let number = 1; number <= 55; number++) {
    await office.owner.post('/people', {
      name: `Applicant ${number}`,
      status: 'waiting',
    });
  }
  const phone = await openPhone(await office.hire('committee'), office);
  await phone.tap('55 people waiting');
  await phone.tap('Approve');
  await phone.tap('Select all');
  await phone.sees('55 selected');
  await phone.tap('Applicant 2');
  await phone.screenshot('approval');
  await phone.tap('Approve 54 members');
  await phone.sees('54 members approved');
  await phone.back();
  await phone.sees('1 person is waiting');
});

test('a secretary adds and invites a member, then sets their role and status', async () => {
  const office = await openClub();
  const phone = await openPhone(office.owner, office);
  await phone.tap('0 New members');
  await phone.tap('Add a member');
  await phone.fill('Name', 'Mira Tan');
  await phone.fill('E-mail', 'mira@example.com');
  await phone.tap('Invite them to the app');
  await phone.screenshot('member-form');
  await phone.tap('Save');
  await phone.tap('Mira Tan');
  await phone.sees('Invited');

  await phone.tap('Role');
  await phone.tap('Committee');
  await phone.tap('Save');
  await expect(phone.control('Committee Invited')).toBeVisible();
  await phone.tap('Status');
  await phone.tap('Left');
  await phone.screenshot('member-status');
  await phone.tap('Save');
  await phone.back();
  await phone.back();
  await phone.tap('1 Departed');
  await phone.sees('Mira Tan');
});

test('an applicant withdraws from the workspace picker', async () => {
  const office = await openClub();
  const {code} = await office.owner.post('/join-code');
  const applicant = await server.signIn();
  await applicant.post('/join', {code, name: 'Lena Ortiz'});
  const phone = await openPhone(applicant, undefined, {width: 320});
  await phone.sees('Waiting for approval');
  await phone.screenshot('application-waiting');
  await phone.confirm('Withdraw', 'Stop waiting to join Rowing Club?');
  await phone.seesNo('Rowing Club');
});
