import {test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {expect, startBrowserTest} from '../support/browser';
import {createMeeting, createOfficeTerm} from '../support/meetings';
import {createPdf, readPdfText} from '../support/pdfs';
import {verifySeals} from '../support/pdfSeals';
import {castBallot, expirePoll} from '../support/polls';
import {openMailedLink, submitSignature} from '../support/publicPage';

const CANDIDATES = [
  'Ana Silva',
  'Ben Okafor',
  'Cho Min',
  'Dev Nair',
  'Eva Berg',
];

const browserTest = await startBrowserTest();
const {server, openPhone} = browserTest;

async function addMeeting(phone, day) {
  await phone.openTab('Organisation');
  await phone.tap('Meetings');
  await phone.tap('New meeting');
  await phone.fill('Title', 'Annual general meeting');
  await phone.pickDate('Date', day);
  await phone.fill('Quorum', '3');
  await phone.tap('Add an agenda item');
  await phone.fill('Agenda item 1', 'Election of the committee');
  await phone.screenshot('meeting-form');
  await phone.tap('Save');
}

async function takeAttendance(phone, names) {
  await phone.tap('Take attendance');
  for (const name of names) {
    await phone.tap(name);
  }
  await phone.sees('Quorum of 3 met');
  await phone.screenshot('meeting-attendance');
  await phone.back();
}

async function openElection(phone) {
  await phone.tap('New poll');
  await phone.fill('Question', 'Elect the committee');
  for (const name of CANDIDATES) {
    await phone.tap('Add a member as candidate');
    await phone.tap(name);
  }
  await phone.fill('Seats', '3');
  await phone.screenshot('poll-form');
  await phone.tap('Save draft');
  await phone.confirm('Open voting', 'Open voting?');
  await phone.sees('0 of 6 voted');
}

async function addOfficeHolder(phone, name, title) {
  await phone.tap('Add an office holder');
  await phone.choose('Member', name);
  await phone.fill('Office', title);
  await phone.screenshot('office-term-form');
  await phone.tap('Save');
  await phone.sees(`${title} · Signs minutes`);
}

async function sendMinutes(phone) {
  await phone.tap('Write minutes');
  await phone.fill('Proceedings', 'The chair welcomed the members.');
  await phone.tap('Add a resolution');
  await phone.fill('Resolution 1', 'The accounts are adopted.');
  await phone.screenshot('minutes-form');
  await phone.tap('Save');
  await phone.tap('Prepare for signing');
  await phone.confirm('Send for signing', 'Send the minutes?');
  await phone.sees('Out for signing');
}

async function signMinutes({email}, name) {
  const signingPage = await openMailedLink(browserTest, email);
  await signingPage.pressButton('Sign');
  await signingPage.page.getByLabel('Type').check();
  await submitSignature(signingPage, name);
  await signingPage.sees(/You have signed|Everyone has signed/);
}

test('an annual meeting elects three of five and ends in sealed minutes', async () => {
  const office = await server.openOffice('org');
  const members = [];
  for (const name of CANDIDATES) {
    members.push(await office.hire('member', {name}));
  }
  const [ana, ben, cho] = members;
  const elected = CANDIDATES.slice(0, 3);
  const secretary = await openPhone(office.owner, office);
  await addMeeting(secretary, shiftDay(office.today(), -1));
  await takeAttendance(secretary, elected);
  await openElection(secretary);

  const voter = await openPhone(ana, office);
  await voter.openTab('Inbox');
  await voter.tap(/Vote now: Elect the committee/);
  for (const name of elected) {
    await voter.tap(name);
  }
  await expect(voter.control('Dev Nair')).toBeDisabled();
  await voter.screenshot('poll-ballot');
  await voter.confirm('Cast ballot', 'Cast your ballot?');
  const [poll] = await office.owner.list('/polls');
  await castBallot(ben, poll, 0, 1, 3);
  await castBallot(cho, poll, 0, 2, 4);
  await secretary.sees('3 of 6 voted');

  await expirePoll(server, poll);
  await secretary.back();
  await secretary.sees('Elected: Ana Silva, Ben Okafor, Cho Min.');
  await voter.sees('Your ballot is counted');

  await secretary.tap('Change');
  await addOfficeHolder(secretary, 'Ana Silva', 'Chair');
  await addOfficeHolder(secretary, 'Ben Okafor', 'Secretary');
  await secretary.back();
  await sendMinutes(secretary);
  await signMinutes(ana, 'Ana M. Silva');
  await signMinutes(ben, 'Ben C. Okafor');

  await secretary.sees('Signed and sealed');
  const sealedPdf = await secretary.download('Download signed minutes');
  await secretary.screenshot('meeting-signed');
  expect(await verifySeals(sealedPdf)).toMatchObject([
    {isValid: true, coversWholeFile: true},
  ]);
  const text = await readPdfText(sealedPdf);
  for (const expected of [
    'Quorum of 3 met',
    '1. The accounts are adopted.',
    'Ana Silva 3 Ben Okafor 2 Cho Min 2 Dev Nair 1 Eva Berg 1',
    (await ana.get(`/polls/${poll.id}/results`)).resultHash,
    'Ana M. Silva',
    'Ben C. Okafor',
  ]) {
    expect(text).toContain(expected);
  }
});

test('uploaded minutes are ready to send without placing fields', async () => {
  const office = await server.openOffice('org');
  const {title} = await createMeeting(office);
  await createOfficeTerm(office);
  const phone = await openPhone(office.owner, office);
  await phone.tap('1 meeting without minutes');
  await phone.tap(title);
  await phone.upload('Upload a PDF', {
    name: 'Minutes.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await phone.confirm('Send for signing', 'Send the minutes?');
  await phone.sees('Out for signing');
});
