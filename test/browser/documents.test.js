import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';
import {
  createDraft,
  createSignerEmails,
  signByLink,
} from '../support/documents';
import {createPdf} from '../support/pdfs';
import {verifySeals} from '../support/pdfSeals';
import {
  dragAcross,
  openMailedLink,
  openPublicPage,
  submitSignature,
  waitForSigningPath,
} from '../support/publicPage';

const SMALL_PHONE = {width: 320, height: 640};

const browserTest = await startBrowserTest();
const {server, openPhone} = browserTest;

const toUpload = (name, buffer) => ({
  name,
  buffer,
  mimeType: 'application/pdf',
});

async function sendDocument({owner}, emails) {
  const {id} = await createDraft(owner, {emails});
  await owner.post(`/documents/${id}/send`);
  return `/documents/${id}`;
}

async function addSigner(phone, name, email) {
  await phone.tap('Add a signer');
  await phone.fill('E-mail', email);
  await phone.fill('Name', name);
  await phone.screenshot('document-signer');
  await phone.tap('Save signer');
  await phone.seesNo('Save signer');
}

test('Ordered signing', async () => {
  const office = await server.openOffice('property');
  const emails = ['mira.tan@example.com', 'lucja@example.com'];
  const phone = await openPhone(office.owner, office);
  const getStatus = async () =>
    (await office.owner.list('/documents'))[0].status;

  await phone.openTab('Documents');
  await phone.screenshot('documents-empty');
  await phone.tap('New document');
  await phone.upload(
    'Choose a PDF',
    toUpload('Tenancy agreement.pdf', await createPdf([{}, {rotate: 90}])),
  );
  await phone.screenshot('document-new');
  await phone.tap('Upload');
  await addSigner(phone, 'Łucja Nguyễn', emails[1]);
  await addSigner(phone, 'Mira Tan', emails[0]);
  await phone.tap('Move Mira Tan earlier');
  await phone.sees('1. Mira Tan');

  await phone.tap('Place fields');
  await phone.page.getByTestId('page surface').click();
  await expect(phone.page.locator('canvas')).toBeVisible();
  await phone.screenshot('document-fields');
  await phone.tap('Łucja Nguyễn');
  await phone.tap('Next page');
  await phone.page.getByTestId('page surface').click();
  await phone.screenshot('document-fields-rotated');
  await phone.tap('Save fields');
  await phone.sees('ready to send');
  await phone.screenshot('document-draft');
  await phone.tap('Send for signing');
  await phone.sees('cannot be edited afterwards');
  await phone.tap('Send for signing');
  await phone.sees('Waiting for Mira Tan');
  expect(await getStatus()).toBe('pending');

  const second = await openMailedLink(browserTest, emails[1], {
    width: 1200,
    height: 844,
  });
  await second.sees('It is not your turn yet');

  const first = await openMailedLink(browserTest, emails[0]);
  await expect(first.page.getByLabel('Page 1 of 2')).toContainText(
    'Tenancy agreement',
  );
  await first.screenshot('signing-page');
  await first.pressButton('Sign here');
  await dragAcross(first.page.getByLabel('Draw your signature'), [
    [0.1, 0.8],
    [0.25, 0.2],
    [0.4, 0.7],
    [0.55, 0.2],
    [0.6, 0.8],
    [0.9, 0.5],
  ]);
  await first.screenshot('signing-draw');
  await submitSignature(first, 'Mira Tan');
  await first.sees('You have signed');
  await first.screenshot('signing-done');
  await phone.sees('Waiting for Łucja Nguyễn');
  await phone.screenshot('document-signed');
  expect(await getStatus()).toBe('signed');

  await second.page.reload();
  await second.pressButton('Sign');
  await second.page.getByLabel('Type').check();
  await second.screenshot('signing-desktop');
  await submitSignature(second, 'Łucja Nguyễn 陈');
  await phone.sees('Completed and sealed');
  await phone.screenshot('document-completed');
  expect(await getStatus()).toBe('completed');

  const trail = phone.page
    .getByRole('heading', {name: 'Audit trail'})
    .locator('../..');
  await expect(trail).toContainText(
    /Sent for signing.*Viewed.*Viewed.*Signed.*mira\.tan.*Signed.*lucja/s,
  );
  await trail.scrollIntoViewIfNeeded();
  await phone.screenshot('document-trail');

  const completedPdf = await phone.download('Download completed PDF');
  expect(await verifySeals(completedPdf)).toMatchObject([{isValid: true}]);
  await phone.tap('View PDF');
  await expect(phone.page.locator('canvas')).toHaveCount(3);
  await phone.screenshot('document-preview');
});

test('a dragged field is saved where it was dropped', async () => {
  const office = await server.openOffice('business');
  const {id, fields, signers} = await createDraft(office.owner, {
    emails: createSignerEmails(2),
    title: 'Agreement for the supply of roasted coffee beans and tea leaves',
  });
  const phone = await openPhone(office.owner, office, SMALL_PHONE);
  await phone.openTab('Documents');
  await phone.tap('Agreement');
  await phone.screenshot('document-draft-320');
  await phone.tap('Place fields');
  await dragAcross(phone.control(`Field for ${signers[0].email}`), [
    [0.5, 0.5],
    [1.5, 5.5],
  ]);
  await phone.screenshot('document-fields-320');
  await phone.tap('Save fields');
  await phone.sees('Fields saved');

  const [before] = fields;
  const [after] = (await office.owner.get(`/documents/${id}`)).fields;
  expect(after.x).toBeCloseTo(before.x + before.width);
  expect(after.y).toBeCloseTo(before.y + 5 * before.height);
});

test('a document found from the dashboard can be cancelled', async () => {
  const office = await server.openOffice('org');
  const emails = createSignerEmails(3);
  await sendDocument(office, emails);
  const signingPath = await waitForSigningPath(server, emails[0]);
  const phone = await openPhone(office.owner, office, SMALL_PHONE);
  await phone.tap(/Pending signatures/);
  await phone.screenshot('documents-list-320');
  await phone.tap('Lease');
  await phone.screenshot('document-pending-320');
  await phone.tap('Cancel document');
  await phone.fill('Reason', 'Sent in error');
  await phone.tap('Cancel document');
  await phone.sees('Copy to a new draft');

  const signer = await openPublicPage(browserTest, signingPath);
  await signer.sees('This document was cancelled');
});

test('an Inbox alert leads a guard to the signing page', async () => {
  const office = await server.openOffice('property');
  const guard = await office.hire('guard');
  await sendDocument(office, [guard.email]);
  const phone = await openPhone(guard, office);
  await phone.openTab('Inbox');
  await phone.tap(/Your signature is due/);
  await phone.screenshot('signature-request');
  const [signingPage] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.tap('Read and sign'),
  ]);
  await expect(signingPage.getByText('Sign here')).toBeVisible();
});

test('a signer declines with a reason', async () => {
  const office = await server.openOffice('property');
  const [email] = createSignerEmails(1);
  const path = await sendDocument(office, [email]);
  const signer = await openMailedLink(browserTest, email, SMALL_PHONE);
  await signer.pressButton('Decline');
  await signer.page.getByLabel('Reason').fill('The rent is wrong');
  await signer.screenshot('signing-decline-320');
  await signer.pressButton('Decline document');
  await signer.sees('This document was cancelled');
  expect((await office.owner.list(`${path}/trail`)).at(-1).reason).toBe(
    'The rent is wrong',
  );
});

test('an empty drawing is not accepted as a signature', async () => {
  const [email] = createSignerEmails(1);
  await sendDocument(await server.openOffice('property'), [email]);
  const signer = await openMailedLink(browserTest, email, SMALL_PHONE);
  await signer.pressButton('Sign');
  await submitSignature(signer, 'Mira Tan');
  await signer.sees('Draw your signature in the box');
  await signer.screenshot('signing-empty-320');
});

test('the check page tells a completed PDF from an altered one by hash alone', async () => {
  const office = await server.openOffice('property');
  const [email] = createSignerEmails(1);
  const path = await sendDocument(office, [email]);
  await signByLink(server, await waitForSigningPath(server, email));
  await expect
    .poll(async () => (await office.owner.get(path)).status)
    .toBe('completed');
  const {completedHash} = await office.owner.get(path);
  const {rawPayload} = await office.owner.raw('GET', `${path}/completed.pdf`);

  const {page, sees, screenshot} = await openPublicPage(browserTest, '/check');
  const selectPdf = bytes =>
    page.getByLabel('Choose a PDF').setInputFiles(toUpload('Lease.pdf', bytes));
  const [request] = await Promise.all([
    page.waitForRequest('**/check/document'),
    selectPdf(rawPayload),
  ]);
  expect(request.postDataJSON()).toEqual({hash: completedHash});
  await sees('Lease.pdf is unaltered');
  await screenshot('check-page');

  await selectPdf(Buffer.concat([rawPayload, Buffer.from('\n')]));
  await sees('does not match any document');
});
