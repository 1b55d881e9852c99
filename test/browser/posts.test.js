import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';
import {PNG_BYTES} from '../support/images';

const {server, openPhone, openTile} = await startBrowserTest();

const SMALL_PHONE = {width: 320, height: 640};

test('an announcement goes from a draft to the wall and to one block’s mail', async () => {
  const office = await server.openOffice('property');
  const unit = await office.owner.post('/units', {label: 'A-1'});
  await office.owner.post('/units', {label: 'A-2'});
  const otherUnit = await office.owner.post('/units', {label: 'B-1'});
  const resident = await office.hire('member', {
    name: 'Mira Tan',
    unitId: unit.id,
  });
  await office.hire('member', {name: 'Omar Haddad', unitId: otherUnit.id});
  const residentPhone = await openPhone(resident, office, SMALL_PHONE);
  await residentPhone.sees('Nothing posted yet');

  const phone = await openTile(office, 'Announcements');
  await phone.tap('Write a post');
  await phone.fill('Title', 'Water shut-off on Friday');
  await phone.fill('Text', 'Block A has no water from 10:00 to 14:00.');
  await phone.screenshot('post-form');
  await phone.tap('Chosen units');
  await phone.tap('Units:');
  await phone.search('A-');
  await phone.seesNo('B-1');
  await phone.tap('Select all');
  await phone.sees('2 selected');
  await phone.screenshot('post-units');
  await phone.tap('Done');
  await phone.upload('Choose a photo', {
    name: 'tank.png',
    mimeType: 'image/png',
    buffer: PNG_BYTES,
  });
  await expect(phone.control('Remove photo 1')).toBeEnabled();
  await phone.tap('Draft');
  await phone.screenshot('post-form-mail');
  await phone.tap('Save draft');
  await phone.sees('Goes out when you publish');
  await phone.screenshot('post-draft');

  await phone.tap('Publish and mail');
  await phone.sees('Mail cannot be called back');
  await phone.tap('Publish and mail');
  await phone.sees('Sent to 1 of 1 address');
  await residentPhone.sees('Water shut-off on Friday');
  await residentPhone.screenshot('wall');
});

test('a resident and the office exchange messages live', async () => {
  const office = await server.openOffice('property');
  const resident = await office.hire('member', {name: 'Mira Tan'});
  const phone = await openTile(office, 'Messages');
  await phone.sees('No messages yet');

  const residentPhone = await openPhone(resident, office, SMALL_PHONE);
  await residentPhone.tap('Messages');
  await residentPhone.fill('Message', 'May I get a second parking card?');
  await residentPhone.tap('Send');
  await phone.sees('1 new');
  await phone.tap('Mira Tan');
  await phone.fill('Message', 'Yes, collect it at the office tomorrow.');
  await phone.tap('Send');
  await residentPhone.sees('Yes, collect it at the office tomorrow.');
  await residentPhone.screenshot('thread');

  await expect(phone.page.getByPlaceholder('Write a message')).toBeEmpty();
  await phone.back();
  await phone.sees('Office: Yes, collect it');
  await phone.seesNo('1 new');
});

test('leaving a thread with an unsent message asks first', async () => {
  const office = await server.openOffice('property');
  await office.owner.post('/people', {name: 'Omar Haddad'});
  const phone = await openPhone(office.owner, office);
  await phone.tap('1 Active residents');
  await phone.tap('Omar Haddad');
  await phone.tap('Message');
  await phone.fill('Message', 'About your parking card');
  await phone.screenshot('thread-empty');
  await phone.back();
  await phone.sees('Discard what you entered?');
});
