import {expect, test} from 'vitest';
import {listenAs} from '../support/eventStream';
import {hireCaller} from '../support/staffedOffice';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

const names = records => records.map(({name, label}) => name ?? label);

test('units page in the order that people sort them', async () => {
  const {owner} = await server.openOffice('property');
  for (const label of ['A-10', 'B-1', 'a-3', 'A-2']) {
    await owner.post('/units', {label});
  }
  const first = await owner.get('/units', {limit: 3});
  const second = await owner.get('/units', {
    limit: 3,
    cursor: first.nextCursor,
  });
  expect(names(first.items)).toEqual(['A-2', 'a-3', 'A-10']);
  expect(second).toMatchObject({items: [{label: 'B-1'}], nextCursor: null});
});

test('a label is used once, in any case, also in a race', async () => {
  const {owner} = await server.openOffice('property');
  const {won, lost} = await race(4, at =>
    owner.post('/units', {label: at % 2 ? 'é-1' : 'É-1'}),
  );
  expect(won).toHaveLength(1);
  expect(lost[0].fields.label).toMatch(/already a unit/);
});

test('search ignores case, accents, word order and phone spacing, and takes no wildcards', async () => {
  const {owner} = await server.openOffice('business');
  await owner.post('/people', {name: 'Łucja Nguyễn', phone: '012-345 6789'});
  await owner.post('/people', {name: '100% Sam'});
  const found = async q => names(await owner.list('/people', {q}));
  expect(await found('NGUYEN lucja')).toEqual(['Łucja Nguyễn']);
  expect(await found('0123456789')).toEqual(['Łucja Nguyễn']);
  expect(await found('%')).toEqual(['100% Sam']);
  expect(await found('\\')).toEqual([]);
});

test('a unit has several people, and a person several units', async () => {
  const {owner} = await server.openOffice('property');
  const home = await owner.post('/units', {label: 'A-10'});
  const flat = await owner.post('/units', {label: 'A-2'});
  const ana = await owner.post('/people', {name: 'Ana', unitId: home.id});
  await owner.post('/people', {
    name: 'Ben',
    unitId: home.id,
    relation: 'tenant',
  });
  await owner.post('/residencies', {
    personId: ana.id,
    unitId: flat.id,
    relation: 'owner',
  });
  expect((await owner.get(`/units/${home.id}`)).residentNames).toBe('Ana, Ben');
  expect(await owner.get(`/people/${ana.id}`)).toMatchObject({
    unitId: home.id,
    unitLabels: 'A-2, A-10',
  });
});

test('a resident sees only themselves, and their unit only while linked', async () => {
  const {owner, hire} = await server.openOffice('property');
  const home = await owner.post('/units', {label: 'A-1'});
  await owner.post('/units', {label: 'A-2'});
  const landlord = await owner.post('/people', {name: 'Lee', unitId: home.id});
  const member = await hire('member', {name: 'Mira', unitId: home.id});

  expect(names(await member.list('/people'))).toEqual(['Mira']);
  await expect(member.get(`/people/${landlord.id}`)).rejects.toMatchObject({
    status: 404,
  });
  expect(await member.list('/units')).toMatchObject([
    {label: 'A-1', residentNames: null},
  ]);

  const [link] = await member.list('/residencies');
  await owner.delete(`/residencies/${link.id}`);
  expect(await member.list('/units')).toEqual([]);
});

test('archiving a resident frees the unit and ends their access', async () => {
  const {owner, hire} = await server.openOffice('property');
  const {id} = await owner.post('/units', {label: 'A-1'});
  const member = await hire('member', {unitId: id});
  const archive = path => owner.patch(path, {version: 1, archived: true});

  expect((await server.refusal(() => archive(`/units/${id}`))).status).toBe(
    409,
  );
  await archive(`/people/${member.personId}`);
  await archive(`/units/${id}`);
  expect(await owner.list('/units')).toEqual([]);
  expect(await owner.list('/units', {archived: true})).toHaveLength(1);
  await expect(member.get('/units')).rejects.toMatchObject({status: 403});
});

test('a person’s status follows the team’s rules and moves their access', async () => {
  const {hire} = await server.openOffice('org');
  const staff = await hire('staff');
  const [chair, member] = [
    await hire('committee', {}),
    await hire('member', {}),
  ];
  const suspend = ({personId}) =>
    staff.patch(`/people/${personId}`, {version: 1, status: 'suspended'});

  expect((await server.refusal(() => suspend(chair))).status).toBe(403);
  expect(await suspend(member)).toMatchObject({
    status: 'suspended',
    membershipStatus: 'suspended',
  });
});

test('the dashboard starts at zero, and its checklist ticks itself', async () => {
  const {owner, hire} = await server.openOffice('property');
  const done = async () =>
    (await owner.get('/dashboard')).checklist
      .filter(item => item.done)
      .map(({step}) => step);
  const empty = await owner.get('/dashboard', {period: '7d'});
  expect(empty).toMatchObject({
    billedMinor: 0,
    activeMembers: 0,
    from: '2025-05-12',
  });
  expect(empty.series).toHaveLength(7);
  expect(await done()).toEqual([]);

  await owner.post('/units', {label: 'A-1'});
  await hire('guard');
  expect(await done()).toEqual(['units', 'team']);
  expect(await owner.get('/overview')).toMatchObject({
    units: 1,
    activePeople: 0,
  });
});

test('moving a person to another unit makes their previous version stale', async () => {
  const {owner} = await server.openOffice('property');
  const unit = await owner.post('/units', {label: 'A-1'});
  const {id, version} = await owner.post('/people', {name: 'Mira Tan'});
  await owner.patch(`/people/${id}`, {version, unitId: unit.id});
  expect(
    await server.refusal(() =>
      owner.patch(`/people/${id}`, {version, unitId: null}),
    ),
  ).toMatchObject({code: 'stale', current: {unitId: unit.id}});
});

test('postponing the start of a residency closes the resident’s event stream', async () => {
  const office = await server.openOffice('property');
  const resident = await hireCaller(office, 'member');
  const [{id, version}] = await resident.list('/residencies');
  const stream = await listenAs(resident, office);
  await office.owner.patch(`/residencies/${id}`, {
    version,
    startsOn: '2099-01-01',
  });
  await expect(stream.closed).resolves.toBeUndefined();
});
