import {readFile} from 'node:fs/promises';
import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';
import {uploadImageAs} from '../support/images';

const {server, openPhone} = await startBrowserTest();

const report = {
  title: 'Pipe leaking in the car park',
  description: 'Water drips from the red pipe above bay 12.',
};
const photo = {
  name: 'pipe.png',
  mimeType: 'image/png',
  buffer: await readFile('dev/demo/pictures/leaking-pipe.png'),
};

async function openIncidentList(office, viewport) {
  const phone = await openPhone(office.owner, office, viewport);
  await phone.tap(/Open incidents$/);
  return phone;
}

async function openFilledForm(office) {
  const phone = await openIncidentList(office);
  await phone.tap('Report an incident');
  await phone.fill('Title', report.title);
  await phone.fill('Description', report.description);
  return phone;
}

const expectPhotoWidth = (phone, width) =>
  expect(phone.control('Photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    width,
  );

test('staff report an incident with a photo and a location', async () => {
  const phone = await openFilledForm(await server.openOffice('property'));
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page
    .context()
    .setGeolocation({latitude: 3.139, longitude: 101.6869});
  await phone.screenshot('incident-form');
  await phone.tap('Attach location');
  await phone.sees('3.13900, 101.68690');
  await phone.upload('Choose photos', photo);
  await expect(phone.control('Remove photo 1')).toBeEnabled();
  await phone.control('Take a photo').scrollIntoViewIfNeeded();
  await phone.screenshot('incident-form-photo');
  await phone.tap('Report incident');

  await phone.tap('Details');
  await expectPhotoWidth(phone, 800);
  await phone.sees('3.13900, 101.68690');
  await phone.screenshot('incident');
  await phone.tap('Photo 1');
  await expect(phone.page.getByLabel('Enlarged photo')).toBeVisible();
  await phone.screenshot('incident-photo');
});

test('a file that is not an image is refused with the form intact', async () => {
  const office = await server.openOffice('property');
  const phone = await openFilledForm(office);
  await phone.upload('Choose photos', {...photo, buffer: Buffer.from('text')});
  await phone.sees('This is not a JPEG, PNG, WebP or GIF image.');
  await phone.tap('Report incident');
  await phone.sees('Incident reported');
  expect(await office.owner.list('/incidents')).toMatchObject([
    {...report, photoUrls: []},
  ]);
});

test("the office takes a resident's report from open to closed", async () => {
  const office = await server.openOffice('property');
  const unit = await office.owner.post('/units', {label: 'A-2-01'});
  const resident = await office.hire('member', {
    name: 'Lena Ortiz',
    unitId: unit.id,
  });
  const staff = await office.hire('staff');
  await staff.account.patch('/me', {displayName: 'Priya Nair'});
  const phone = await openIncidentList(office, {width: 320, height: 640});
  const {id} = await resident.post('/incidents', report);

  await phone.tap(/^Assign$/);
  await phone.tap('Priya Nair');
  await phone.tap('Start work');
  await expect(phone.control('Resolve')).toBeVisible();
  await phone.screenshot('incident-list-320');
  await phone.tap('Details');
  await phone.tap('Add comment');
  await phone.fill('Comment', 'The plumber comes at two.');
  await phone.tap('Show to Lena Ortiz');
  await phone.tap('Add comment');
  await phone.sees('Resident sees this');
  await phone.screenshot('incident-comments-320');
  await phone.tap('Resolve');
  await expect(phone.control('Reopen')).toBeVisible();
  await phone.text(report.title).scrollIntoViewIfNeeded();
  await phone.screenshot('incident-320');
  await phone.tap('Close incident');
  await phone.sees('Close this incident?');
  await phone.tap('Close incident');
  await phone.sees('Incident closed');

  expect(await resident.get(`/incidents/${id}`)).toMatchObject({
    status: 'closed',
    assigneeId: staff.userId,
    comments: [{text: 'The plumber comes at two.'}],
  });
});

test('a resident opens their incident and its photo from an alert', async () => {
  const office = await server.openOffice('property');
  const resident = await office.hire('member', {});
  const {url} = await uploadImageAs(resident);
  const {id} = await resident.post('/incidents', {...report, photoUrls: [url]});
  await office.owner.post(`/incidents/${id}/status`, {status: 'assigned'});
  const phone = await openPhone(resident, office);
  await phone.openTab('Inbox');
  await phone.text('Incident #1 is assigned').click();
  await expectPhotoWidth(phone, 1);
  await phone.seesNo('Start work');
});
