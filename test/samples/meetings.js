import * as fixtures from '../support/meetings';
import {createPdf} from '../support/pdfs';

async function buildMeetingRequest(office) {
  const {id} = await fixtures.createMeeting(office);
  return {id};
}

async function createMeetingWithSigner(office) {
  const terms = await office.owner.list('/office-terms', {signsMinutes: true});
  if (terms.length === 0) {
    await fixtures.createOfficeTerm(office);
  }
  return fixtures.createMeeting(office);
}

export const listOfficeTerms = () => ({query: {q: 'chair'}});

export const createOfficeTerm = async office => ({
  body: {...(await fixtures.buildTermBody(office)), signsMinutes: false},
});

export async function deleteOfficeTerm(office) {
  const {id} = await fixtures.createOfficeTerm(office, {signsMinutes: false});
  return {id};
}

export const updateOfficeTerm = async office => ({
  ...(await deleteOfficeTerm(office)),
  body: {version: 1, endsOn: office.today()},
});

export const listMeetings = () => ({query: {q: 'annual'}});

export const getMeeting = buildMeetingRequest;
export const listMeetingAttendance = buildMeetingRequest;

export const createMeeting = office => ({
  body: fixtures.buildMeetingBody(office, {agenda: [{text: 'Accounts'}]}),
});

export const updateMeeting = async office => ({
  ...(await buildMeetingRequest(office)),
  body: {version: 1, resolutions: [{text: 'The accounts are adopted.'}]},
});

export const setMeetingAttendance = async (office, {personId}) => ({
  ...(await buildMeetingRequest(office)),
  body: {personIds: [personId], present: true},
});

export async function renderMinutes(office) {
  const {id} = await createMeetingWithSigner(office);
  return {id};
}

export const uploadMinutes = async office => ({
  ...(await renderMinutes(office)),
  file: new File([await createPdf()], 'minutes.pdf'),
});

export async function downloadMinutes(office) {
  const meeting = await createMeetingWithSigner(office);
  await fixtures.completeMinutes(office, meeting);
  await fixtures.updateMeeting(office, meeting, {minutesPublished: true});
  return {id: meeting.id};
}
