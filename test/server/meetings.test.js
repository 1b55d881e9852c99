import {describe, expect, test} from 'vitest';
import {
  completeMinutes,
  createMeeting,
  createOfficeTerm,
  renderMinutes,
  updateMeeting,
} from '../support/meetings';
import {createPdf, readPdfText} from '../support/pdfs';
import {
  castBallot,
  createDraftPoll,
  createScheduledPoll,
} from '../support/polls';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('org');
const {owner} = office;
const member = await office.hire('member', {name: 'Łucja Nguyễn'});
await createOfficeTerm(office);

const writtenMinutes = {
  notes: 'The treasurer presented the accounts.',
  resolutions: [{text: 'The accounts are adopted.'}],
};

const setAttendance = (meeting, personIds, present = true) =>
  owner.post(`${meeting.path}/attendance`, {personIds, present});

const uploadMinutes = (meeting, bytes) =>
  owner.post(
    `${meeting.path}/minutes/upload`,
    {},
    {file: new File([bytes], 'minutes.pdf')},
  );

const downloadPdfText = async (user, path) =>
  readPdfText((await user.raw('GET', path)).rawPayload);

describe('attendance', () => {
  test('concurrent marks of one member count once', async () => {
    const meeting = await createMeeting(office);
    await race(5, () => setAttendance(meeting, [member.personId]));
    expect((await owner.get(meeting.path)).attendeeCount).toBe(1);
  });

  test('marking a member absent removes them', async () => {
    const meeting = await createMeeting(office);
    await setAttendance(meeting, [member.personId]);
    const reply = await setAttendance(meeting, [member.personId], false);
    expect(reply.attendeeCount).toBe(0);
  });

  test('a batch with a suspended member is refused whole', async () => {
    const meeting = await createMeeting(office);
    const {id} = await owner.post('/people', {
      name: 'Sam',
      status: 'suspended',
    });
    const error = await server.refusal(() =>
      setAttendance(meeting, [member.personId, id]),
    );
    expect(error.message).toBe('Sam is not an active member.');
  });

  test('an attendee stays listed after being archived', async () => {
    const meeting = await createMeeting(office);
    const {id, version} = await owner.post('/people', {name: 'Omar'});
    await setAttendance(meeting, [id]);
    await owner.patch(`/people/${id}`, {version, archived: true});
    expect(
      await owner.list(`${meeting.path}/attendance`, {present: true}),
    ).toMatchObject([{name: 'Omar', present: true}]);
  });
});

test('an open poll can be linked to a meeting', async () => {
  const {id: meetingId} = await createMeeting(office);
  const {id, version} = await createScheduledPoll(office);
  await owner.patch(`/polls/${id}`, {version, meetingId});
  expect(await owner.list('/polls', {meetingId})).toMatchObject([{id}]);
});

describe('a member', () => {
  test('cannot read a committee meeting', async () => {
    const meeting = await createMeeting(office, {kind: 'committee'});
    await expect(member.get(meeting.path)).rejects.toMatchObject({status: 404});
  });

  test('cannot read a committee meeting’s title through its poll', async () => {
    const meeting = await createMeeting(office, {kind: 'committee'});
    const poll = await createScheduledPoll(office, {meetingId: meeting.id});
    expect((await member.get(`/polls/${poll.id}`)).meetingTitle).toBeNull();
  });

  test('reads a general meeting without its draft minutes', async () => {
    const meeting = await createMeeting(office);
    await updateMeeting(office, meeting, writtenMinutes);
    await renderMinutes(office, meeting);
    expect(await member.get(meeting.path)).toMatchObject({
      notes: null,
      resolutions: [],
      minutesStatus: null,
      minutesDocumentId: null,
    });
  });

  test('cannot download sealed minutes before they are published', async () => {
    const meeting = await createMeeting(office);
    await completeMinutes(office, meeting);
    const response = await member.raw('GET', `${meeting.path}/minutes.pdf`);
    expect(response.statusCode).toBe(404);
  });

  test('downloads published minutes', async () => {
    const meeting = await createMeeting(office, {kind: 'committee'});
    await completeMinutes(office, meeting);
    await updateMeeting(office, meeting, {minutesPublished: true});
    expect(
      await downloadPdfText(member, `${meeting.path}/minutes.pdf`),
    ).toContain('Minutes: Annual general meeting');
  });
});

describe('preparing minutes', () => {
  test('renders the whole meeting, closing a due poll first', async () => {
    const agenda = [{text: 'Accounts'}];
    const meeting = await createMeeting(office, {agenda, quorum: 2});
    await updateMeeting(office, meeting, writtenMinutes);
    await setAttendance(meeting, [member.personId]);
    const poll = await createScheduledPoll(office, {meetingId: meeting.id});
    await castBallot(member, poll, 1);
    server.clock.set(poll.closesAt);

    const documentPath = await renderMinutes(office, meeting);
    const text = await downloadPdfText(owner, `${documentPath}/original.pdf`);
    const {resultHash} = await owner.get(`/polls/${poll.id}`);
    for (const expected of [
      '1. Accounts',
      'Quorum of 2 not met',
      writtenMinutes.notes,
      '1. The accounts are adopted.',
      'No 1 Yes 0',
      resultHash,
      'Łucja Nguyễn',
      'Ingrid Berg, Chair',
    ]) {
      expect(text).toContain(expected);
    }
  });

  test('appends the record to an uploaded PDF', async () => {
    const meeting = await createMeeting(office);
    const {minutesDocumentId} = await uploadMinutes(meeting, await createPdf());
    const path = `/documents/${minutesDocumentId}/original.pdf`;
    expect(await downloadPdfText(owner, path)).toMatch(
      /^Tenancy agreement Minutes: Annual general meeting/,
    );
  });

  test('places signature fields after an uploaded PDF’s pages', async () => {
    const meeting = await createMeeting(office);
    const reply = await uploadMinutes(meeting, await createPdf([{}, {}]));
    const {fields} = await owner.get(`/documents/${reply.minutesDocumentId}`);
    expect(fields).toMatchObject([{signerIdx: 0, page: 3}]);
  });

  test('refuses an upload that is not a PDF', async () => {
    const meeting = await createMeeting(office);
    const error = await server.refusal(() => uploadMinutes(meeting, 'text'));
    expect(error.fields.file).toMatch('not a PDF');
  });

  test('routes to each current signing office holder once', async () => {
    const club = await server.openOffice('org');
    const {personId, startsOn} = await createOfficeTerm(
      club,
      {},
      {name: 'Ana'},
    );
    await createOfficeTerm(club, {title: 'Secretary'}, {name: 'Ben'});
    await createOfficeTerm(club, {signsMinutes: false});
    await createOfficeTerm(club, {
      startsOn: '2020-01-01',
      endsOn: '2020-12-31',
    });
    await club.owner.post('/office-terms', {personId, startsOn, title: 'Cox'});
    const documentPath = await renderMinutes(club, await createMeeting(club));
    expect((await club.owner.get(documentPath)).signers).toMatchObject([
      {name: 'Ana', order: 1},
      {name: 'Ben', order: 2},
    ]);
  });

  test('is refused without a signing office holder', async () => {
    const club = await server.openOffice('org');
    const meeting = await createMeeting(club);
    const error = await server.refusal(() => renderMinutes(club, meeting));
    expect(error.message).toMatch('Add an office holder');
  });

  test('names a signer who has no e-mail address', async () => {
    const club = await server.openOffice('org');
    await createOfficeTerm(club, {}, {name: 'Ana', email: null});
    const meeting = await createMeeting(club);
    const error = await server.refusal(() => renderMinutes(club, meeting));
    expect(error.message).toBe('Ana needs an e-mail address to sign minutes.');
  });

  test('is refused before the meeting starts', async () => {
    const meeting = await createMeeting(office, {
      startsAt: '2030-01-01T10:00Z',
    });
    const error = await server.refusal(() => renderMinutes(office, meeting));
    expect(error.message).toMatch('once the meeting has started');
  });

  test('is refused while a linked poll is open', async () => {
    const meeting = await createMeeting(office);
    await createScheduledPoll(office, {meetingId: meeting.id});
    const error = await server.refusal(() => renderMinutes(office, meeting));
    expect(error.message).toMatch('has no result yet');
  });

  test('three concurrent requests create one document', async () => {
    const meeting = await createMeeting(office);
    const {won} = await race(3, () => renderMinutes(office, meeting));
    expect(won).toHaveLength(1);
  });
});

describe('prepared minutes', () => {
  const changeVenue = meeting =>
    updateMeeting(office, meeting, {venue: 'Hall'});

  test.each([
    ['its details', changeVenue],
    ['its attendance', meeting => setAttendance(meeting, [member.personId])],
    ['its polls', ({id}) => createDraftPoll(office, {meetingId: id})],
  ])('lock the meeting against a change to %s', async (_, changeMeeting) => {
    const meeting = await createMeeting(office);
    await renderMinutes(office, meeting);
    const error = await server.refusal(() => changeMeeting(meeting));
    expect(error.status).toBe(409);
  });

  test('keep a poll from being unlinked', async () => {
    const meeting = await createMeeting(office);
    const poll = await createScheduledPoll(office, {meetingId: meeting.id});
    server.clock.set(poll.closesAt);
    await renderMinutes(office, meeting);
    const {version} = await owner.get(`/polls/${poll.id}`);
    const error = await server.refusal(() =>
      owner.patch(`/polls/${poll.id}`, {version, meetingId: null}),
    );
    expect(error.message).toMatch('minutes of this meeting are prepared');
  });

  test('unlock the meeting when their draft is deleted', async () => {
    const meeting = await createMeeting(office);
    await owner.delete(await renderMinutes(office, meeting));
    expect(await changeVenue(meeting)).toMatchObject({minutesStatus: null});
  });

  test('are replaced after their document is cancelled', async () => {
    const meeting = await createMeeting(office);
    const firstPath = await renderMinutes(office, meeting);
    await owner.post(`${firstPath}/send`);
    await owner.post(`${firstPath}/cancel`);
    expect(await renderMinutes(office, meeting)).not.toBe(firstPath);
  });

  test('cannot be published before they are signed', async () => {
    const meeting = await createMeeting(office);
    await renderMinutes(office, meeting);
    const error = await server.refusal(() =>
      updateMeeting(office, meeting, {minutesPublished: true}),
    );
    expect(error.status).toBe(409);
  });
});

test('the overview counts started meetings whose minutes are not sent', async () => {
  const club = await server.openOffice('org');
  await createOfficeTerm(club);
  await createMeeting(club);
  await createMeeting(club, {startsAt: '2030-01-01T10:00Z'});
  const documentPath = await renderMinutes(club, await createMeeting(club));
  await club.owner.post(`${documentPath}/send`);
  expect((await club.owner.get('/overview')).meetingsAwaitingMinutes).toBe(1);
});

test.each([
  ['patch', '', {version: 1, signers: []}],
  ['post', '/send', {}],
  ['post', '/cancel', {}],
  ['post', '/reminders', {}],
  ['delete', '', undefined],
])(
  'staff, who only read minutes, cannot %s their document%s',
  async (method, suffix, body) => {
    const staff = await office.hire('staff');
    const path = await renderMinutes(office, await createMeeting(office));
    expect(
      await server.refusal(() => staff[method](path + suffix, body)),
    ).toMatchObject({status: 403});
  },
);
