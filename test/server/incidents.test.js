import {describe, expect, test} from 'vitest';
import {incidentStatuses} from '@hallkeep/contract';
import {listAlertKinds} from '../support/alerts';
import {listenAs} from '../support/eventStream';
import {hireCaller} from '../support/staffedOffice';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;
const staff = await office.hire('staff');
const guard = await office.hire('guard');
const resident = await hireCaller(office, 'member');
const neighbour = await hireCaller(office, 'member');

const reportIncident = (user = resident, overrides = {}) =>
  user.post('/incidents', {
    title: 'Leak',
    description: 'Under the sink.',
    ...overrides,
  });
const changeStatus = ({id}, status, extra, user = owner) =>
  user.post(`/incidents/${id}/status`, {status, ...extra});
const assignIncident = ({id, version}, {userId}) =>
  owner.patch(`/incidents/${id}`, {version, assigneeId: userId});
const addComment = ({id}, overrides) =>
  owner.post(`/incidents/${id}/comments`, {
    text: 'Plumber called.',
    ...overrides,
  });
const listIds = async (user, query) =>
  (await user.list('/incidents', query)).map(({id}) => id);

async function advanceIncident(incident, status, user = owner) {
  const path = incidentStatuses.slice(1, incidentStatuses.indexOf(status) + 1);
  for (const nextStatus of path) {
    await changeStatus(incident, nextStatus, {}, user);
  }
  return user.get(`/incidents/${incident.id}`);
}

const createIncidentInStatus = async status =>
  advanceIncident(await reportIncident(staff), status);

describe('reporting', () => {
  test("a resident's report is linked to their person and unit", async () => {
    expect(await reportIncident()).toMatchObject({
      status: 'open',
      reporterId: resident.userId,
      personId: resident.personId,
      unitId: resident.unitId,
      location: null,
      photoUrls: [],
      comments: [],
    });
  });

  test("names the reporter by their resident's record", async () => {
    const reporter = await office.hire('member', {name: 'Lena Ortiz'});
    const {id} = await reportIncident(reporter);
    expect((await owner.get(`/incidents/${id}`)).reporterName).toBe(
      'Lena Ortiz',
    );
  });

  test('stores a location with negative coordinates', async () => {
    const location = {lat: -33.868819, lng: -70.5};
    expect(await reportIncident(staff, {location})).toMatchObject({location});
  });

  test.each([{lat: 91, lng: 0}, {lat: 0}, {lat: '3', lng: 101}])(
    'rejects the location %o',
    async location => {
      const error = await server.refusal(() =>
        reportIncident(staff, {location}),
      );
      expect(error.status).toBe(400);
    },
  );

  test.each(['personId', 'unitId'])(
    "a resident cannot report with a neighbour's %s",
    async name => {
      const error = await server.refusal(() =>
        reportIncident(resident, {[name]: neighbour[name]}),
      );
      expect(error.status).toBe(404);
    },
  );

  test('concurrent reports get consecutive numbers', async () => {
    const {won} = await race(6, () => reportIncident(staff));
    const numbers = won.map(({number}) => number).sort((a, b) => a - b);
    expect(numbers.map(number => number - numbers[0])).toEqual([
      0, 1, 2, 3, 4, 5,
    ]);
  });

  test('a resident is limited to 30 reports an hour', async () => {
    const reporter = await office.hire('member', {});
    const {lost} = await race(31, () => reportIncident(reporter));
    expect(lost).toMatchObject([{status: 429}]);
  });

  test('an edit that omits the location keeps it', async () => {
    const location = {lat: 3.1, lng: 101.6};
    const {id, version} = await reportIncident(staff, {location});
    expect(
      await owner.patch(`/incidents/${id}`, {version, title: 'Flood'}),
    ).toMatchObject({title: 'Flood', location});
  });
});

describe('status machine', () => {
  const allowedPairs = [
    ['open', 'assigned'],
    ['assigned', 'in_progress'],
    ['in_progress', 'resolved'],
    ['resolved', 'closed'],
    ['resolved', 'in_progress'],
  ];
  const refusedPairs = incidentStatuses
    .flatMap(from => incidentStatuses.map(to => [from, to]))
    .filter(pair => !allowedPairs.map(String).includes(String(pair)));

  test.each(allowedPairs)('allows %s to %s', async (from, to) => {
    const incident = await createIncidentInStatus(from);
    expect((await changeStatus(incident, to)).status).toBe(to);
  });

  test.each(refusedPairs)('refuses %s to %s', async (from, to) => {
    const incident = await createIncidentInStatus(from);
    const error = await server.refusal(() => changeStatus(incident, to));
    expect(error.code).toBe('refused');
  });

  test('reopens exactly seven days after resolution', async () => {
    const incident = await createIncidentInStatus('resolved');
    server.clock.advance({days: 7});
    expect(await changeStatus(incident, 'in_progress')).toMatchObject({
      status: 'in_progress',
      resolvedAt: null,
    });
  });

  test('refuses to reopen one second after seven days', async () => {
    const incident = await createIncidentInStatus('resolved');
    server.clock.advance({days: 7, seconds: 1});
    const error = await server.refusal(() =>
      changeStatus(incident, 'in_progress'),
    );
    expect(error.message).toMatch(/more than 7 days ago/);
  });

  test('the seven days run from the latest resolution', async () => {
    const incident = await createIncidentInStatus('resolved');
    server.clock.advance({days: 6});
    await changeStatus(incident, 'in_progress');
    await changeStatus(incident, 'resolved');
    server.clock.advance({days: 6});
    expect((await changeStatus(incident, 'in_progress')).status).toBe(
      'in_progress',
    );
  });

  test('a stale `from` does not reopen a resolved incident', async () => {
    const incident = await createIncidentInStatus('resolved');
    const error = await server.refusal(() =>
      changeStatus(incident, 'in_progress', {from: 'assigned'}),
    );
    expect(error).toMatchObject({code: 'stale', current: {status: 'resolved'}});
  });

  test('of a concurrent close and reopen, one succeeds', async () => {
    const incident = await createIncidentInStatus('resolved');
    const {won} = await race(2, index =>
      changeStatus(incident, ['closed', 'in_progress'][index]),
    );
    expect(won).toHaveLength(1);
  });

  test.each([
    ['an assignment', incident => assignIncident(incident, staff)],
    ['a comment', addComment],
  ])('a closed incident refuses %s', async (_, write) => {
    const incident = await createIncidentInStatus('closed');
    expect((await server.refusal(() => write(incident))).code).toBe('refused');
  });
});

describe('assignment', () => {
  test('moves an open incident to assigned', async () => {
    expect(await assignIncident(await reportIncident(), staff)).toMatchObject({
      status: 'assigned',
      assigneeId: staff.userId,
    });
  });

  test('keeps the status on reassignment', async () => {
    const incident = await createIncidentInStatus('in_progress');
    expect((await assignIncident(incident, staff)).status).toBe('in_progress');
  });

  test.each([guard, resident])('refuses a $role', async assignee => {
    const incident = await reportIncident();
    const error = await server.refusal(() =>
      assignIncident(incident, assignee),
    );
    expect(error.fields).toHaveProperty('assigneeId');
  });

  test('lists only office roles as assignees', async () => {
    const assignees = await staff.list('/incident-assignees');
    expect(assignees.map(({role}) => role).sort()).toEqual(['owner', 'staff']);
  });
});

describe('privacy', () => {
  test("a resident cannot read a neighbour's incident", async () => {
    const {id} = await reportIncident(neighbour);
    await expect(resident.get(`/incidents/${id}`)).rejects.toMatchObject({
      status: 404,
    });
    expect(await listIds(resident)).not.toContain(id);
  });

  test('a resident sees only shared comments, without staff names', async () => {
    const incident = await reportIncident();
    await addComment(incident, {text: 'Third leak this year.'});
    await addComment(incident, {
      text: 'We come at two.',
      visibleToResident: true,
    });
    const {comments} = await resident.get(`/incidents/${incident.id}`);
    expect(comments).toMatchObject([{text: 'We come at two.', byName: null}]);
  });
});

describe('alerts', () => {
  test('a report alerts only the office', async () => {
    const incident = await reportIncident();
    expect(await listAlertKinds(staff, incident.id)).toEqual([
      'incident_reported',
    ]);
    expect(await listAlertKinds(guard, incident.id)).toEqual([]);
    expect(await listAlertKinds(neighbour, incident.id)).toEqual([]);
  });

  test('an assignment alerts the assignee and the reporter once each', async () => {
    const incident = await assignIncident(await reportIncident(), staff);
    expect(await listAlertKinds(staff, incident.id)).toEqual([
      'incident_assigned',
      'incident_reported',
    ]);
    expect(await listAlertKinds(resident, incident.id)).toEqual([
      'incident_updated',
    ]);
  });

  test('an internal comment creates an alert only for the assignee', async () => {
    const incident = await assignIncident(await reportIncident(), staff);
    await addComment(incident, {text: 'Charge the owner.'});
    const rows = await server.sql(
      "select user_id from alerts where body = 'Charge the owner.'",
    );
    expect(rows).toEqual([{user_id: staff.userId}]);
  });

  test("a status change reaches the resident's event stream", async () => {
    const incident = await reportIncident();
    const stream = await listenAs(resident, office);
    await changeStatus(incident, 'assigned');
    await stream.hears('incidents');
  });
});

describe('list', () => {
  test('searches by text, number and unit label', async () => {
    const unit = await owner.post('/units', {label: 'Z-99'});
    const {id, number} = await reportIncident(staff, {
      description: 'The café awning',
      unitId: unit.id,
    });
    for (const q of ['CAFE awning', `#${number}`, 'z-99']) {
      expect(await listIds(owner, {q})).toEqual([id]);
    }
  });

  test('filters the unresolved incidents of one assignee', async () => {
    const worker = await office.hire('staff');
    const active = await advanceIncident(
      await reportIncident(),
      'in_progress',
      worker,
    );
    await advanceIncident(await reportIncident(), 'resolved', worker);
    const query = {assigneeId: worker.userId, unresolved: true};
    expect(await listIds(worker, query)).toEqual([active.id]);
  });
});

describe('dashboard', () => {
  test('counts open, assigned and in-progress incidents as open', async () => {
    const {owner: manager} = await server.openOffice('property');
    for (const status of incidentStatuses) {
      await advanceIncident(await reportIncident(manager), status, manager);
    }
    expect((await manager.get('/dashboard')).openIncidents).toBe(3);
  });

  test('counts a resident with two reports as one engaged person', async () => {
    const building = await server.openOffice('property');
    const reporter = await building.hire('member', {});
    await race(2, () => reportIncident(reporter));
    await reportIncident(building.owner);
    expect((await building.owner.get('/dashboard')).engagedPeople).toBe(1);
  });
});

test('the assignee list does not name a user who never accepted', async () => {
  const nonMember = await server.signIn();
  await nonMember.patch('/me', {displayName: 'Private Name'});
  const {id} = await owner.post('/memberships', {
    email: nonMember.email,
    role: 'staff',
  });
  await owner.patch(`/memberships/${id}`, {version: 1, status: 'suspended'});
  await owner.patch(`/memberships/${id}`, {version: 2, status: 'active'});
  expect(await owner.list('/incident-assignees', {q: 'Private'})).toEqual([]);
});

test('an edit may send back an unassigned incident as it was read', async () => {
  const incident = await reportIncident(staff);
  const body = {...incident, title: 'Burst pipe'};
  expect(await owner.patch(`/incidents/${incident.id}`, body)).toMatchObject({
    title: 'Burst pipe',
    status: 'open',
  });
});

test('an assigned incident cannot lose its assignee', async () => {
  const incident = await createIncidentInStatus('assigned');
  expect(
    await server.refusal(() => assignIncident(incident, {userId: null})),
  ).toMatchObject({status: 409, fields: {assigneeId: expect.any(String)}});
});

test('correcting the resident hides the alerts of the previous one', async () => {
  const incident = await advanceIncident(await reportIncident(), 'assigned');
  await owner.patch(`/incidents/${incident.id}`, {
    version: incident.version,
    personId: neighbour.personId,
  });
  expect(await listAlertKinds(resident, incident.id)).toEqual([]);
});

describe('an incident in a list', () => {
  async function listLatestCommentTexts(user) {
    const [{comments}] = await user.list('/incidents');
    return comments.map(({text}) => text);
  }

  test('has its latest five comments, oldest first', async () => {
    const incident = await reportIncident(staff);
    for (const text of 'abcdef') {
      await addComment(incident, {text});
    }
    expect(await listLatestCommentTexts(owner)).toEqual([...'bcdef']);
  });

  test('has only shared comments for a resident', async () => {
    const incident = await reportIncident();
    await addComment(incident, {text: 'Shared', visibleToResident: true});
    await addComment(incident, {text: 'Internal'});
    expect(await listLatestCommentTexts(resident)).toEqual(['Shared']);
  });
});
