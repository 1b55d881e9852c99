import {signByLink} from './documents';
import {unique} from './unique';

/** A general meeting that starts at the server's current time. */
export const buildMeetingBody = ({server}, fields) => ({
  title: 'Annual general meeting',
  kind: 'general',
  startsAt: server.clock.now().toISOString(),
  ...fields,
});

export async function createMeeting(office, fields) {
  const body = buildMeetingBody(office, fields);
  const meeting = await office.owner.post('/meetings', body);
  return {...meeting, path: `/meetings/${meeting.id}`};
}

/** A current term as chair for a new person who has an e-mail address. */
export async function buildTermBody({owner, today}, personFields) {
  const person = await owner.post('/people', {
    name: 'Ingrid Berg',
    email: `${unique('chair')}@example.com`,
    ...personFields,
  });
  return {personId: person.id, title: 'Chair', startsOn: today()};
}

export const createOfficeTerm = async (office, fields, personFields) =>
  office.owner.post('/office-terms', {
    ...(await buildTermBody(office, personFields)),
    ...fields,
  });

/** Renders the minutes and returns the path of their drafted document. */
export async function renderMinutes({owner}, meeting) {
  const {minutesDocumentId} = await owner.post(`${meeting.path}/minutes`);
  return `/documents/${minutesDocumentId}`;
}

/** Renders and sends the minutes, signs them as every signer, and runs the seal. */
export async function completeMinutes(office, meeting) {
  const {owner, server} = office;
  const documentPath = await renderMinutes(office, meeting);
  const {signers} = await owner.post(`${documentPath}/send`);
  await server.runJobs();
  for (const {email, name} of signers) {
    await signByLink(server, server.mailbox.findSigningPath(email), {name});
  }
  await server.runJobs();
}

export async function updateMeeting({owner}, meeting, changes) {
  const {version} = await owner.get(meeting.path);
  return owner.patch(meeting.path, {...changes, version});
}
