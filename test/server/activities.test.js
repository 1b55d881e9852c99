import fc from 'fast-check';
import {beforeEach, describe, expect, test} from 'vitest';
import {runImport} from '../support/imports';
import {
  createActivityAs,
  createPostAs,
  registerAs,
  updatePostAs,
} from '../support/posts';
import {holds} from '../support/properties';
import {NOW, race, startTestServer} from '../support/testServer';

const TOMORROW = '2025-05-19T02:00:00.000Z';

const server = await startTestServer();

let office;
let owner;
beforeEach(async () => {
  server.clock.set(NOW);
  office = await server.openOffice('org');
  owner = office.owner;
});

const createPeople = count =>
  Promise.all(
    Array.from({length: count}, (_, index) =>
      owner.post('/people', {name: `Member ${index}`}),
    ),
  );

const updateRegistrationAs = (user, {postId, id, version}, changes) =>
  user.patch(`/posts/${postId}/registrations/${id}`, {version, ...changes});

const cancelAs = (user, registration) =>
  updateRegistrationAs(user, registration, {status: 'cancelled'});

const getActivity = ({id}) => owner.get(`/posts/${id}`);

async function createFullActivity(capacity) {
  const activity = await createActivityAs(owner, {capacity});
  const [extraPerson, ...people] = await createPeople(capacity + 1);
  const registrations = await Promise.all(
    people.map(({id}) => registerAs(owner, activity, id)),
  );
  return {activity, registrations, extraPerson};
}

async function createRegisteredMember(fields) {
  const member = await office.hire('member', {name: 'Lena'});
  const activity = await createActivityAs(owner, fields);
  return {member, activity, registration: await registerAs(member, activity)};
}

describe('capacity', () => {
  test('with capacity 3, the fourth registration is refused', async () => {
    const {activity, extraPerson} = await createFullActivity(3);
    expect(
      await server.refusal(() => registerAs(owner, activity, extraPerson.id)),
    ).toMatchObject({
      status: 409,
      message: 'This activity is full.',
    });
  });

  test('cancelling while full frees capacity', async () => {
    const {activity, registrations, extraPerson} = await createFullActivity(3);
    await cancelAs(owner, registrations[0]);
    expect(await registerAs(owner, activity, extraPerson.id)).toMatchObject({
      status: 'registered',
    });
  });

  test('30 concurrent registrations for capacity 3 leave 3', async () => {
    const activity = await createActivityAs(owner, {capacity: 3});
    const people = await createPeople(30);
    const {won} = await race(30, index =>
      registerAs(owner, activity, people[index].id),
    );
    expect(won).toHaveLength(3);
    expect(await getActivity(activity)).toMatchObject({registeredCount: 3});
  });

  test('a cancelled registration cannot be restored into a full activity', async () => {
    const {activity, registrations, extraPerson} = await createFullActivity(1);
    const cancelled = await cancelAs(owner, registrations[0]);
    await registerAs(owner, activity, extraPerson.id);
    const error = await server.refusal(() =>
      updateRegistrationAs(owner, cancelled, {status: 'registered'}),
    );
    expect(error.message).toBe('This activity is full.');
  });

  test('a capacity reduction racing registrations never overbooks', async () => {
    const activity = await createActivityAs(owner, {capacity: 6});
    const people = await createPeople(7);
    await race(7, index =>
      index === 2
        ? updatePostAs(owner, activity, {capacity: 3})
        : registerAs(owner, activity, people[index].id),
    );
    const {capacity, registeredCount} = await getActivity(activity);
    expect(registeredCount).toBe(capacity);
  });

  test('any sequence of registrations and cancellations matches a bounded set', async () => {
    const personIds = (await createPeople(4)).map(({id}) => id);
    const toggles = fc.array(fc.constantFrom(...personIds), {
      minLength: 6,
      maxLength: 12,
    });
    await holds(
      fc.asyncProperty(
        fc.integer({min: 1, max: 3}),
        toggles,
        async (capacity, sequence) => {
          const activity = await createActivityAs(owner, {capacity});
          const expected = new Map();
          for (const personId of sequence) {
            if (expected.has(personId)) {
              await cancelAs(owner, expected.get(personId));
              expected.delete(personId);
            } else if (expected.size < capacity) {
              expected.set(
                personId,
                await registerAs(owner, activity, personId),
              );
            } else {
              await expect(
                registerAs(owner, activity, personId),
              ).rejects.toMatchObject({status: 409});
            }
          }
          expect((await getActivity(activity)).registeredCount).toBe(
            expected.size,
          );
        },
      ),
      12,
    );
  });
});

describe('registering', () => {
  test('concurrent requests of one member register once', async () => {
    const member = await office.hire('member');
    const activity = await createActivityAs(owner);
    const {won} = await race(5, () => registerAs(member, activity));
    expect(won).toHaveLength(1);
  });

  test('registration closes exactly at the deadline', async () => {
    const regDeadline = '2025-05-18T02:05:00.000Z';
    const activity = await createActivityAs(owner, {regDeadline});
    const [early, late] = await createPeople(2);
    server.clock.set(Date.parse(regDeadline) - 1);
    await registerAs(owner, activity, early.id);
    server.clock.set(regDeadline);
    const error = await server.refusal(() =>
      registerAs(owner, activity, late.id),
    );
    expect(error.message).toBe('Sign-up has closed.');
  });

  test('without a deadline, registration closes at midnight in the workspace time zone', async () => {
    const activity = await createActivityAs(owner, {eventAt: NOW});
    const [early, late] = await createPeople(2);
    server.clock.set('2025-05-18T23:59:00+08:00');
    await registerAs(owner, activity, early.id);
    server.clock.set('2025-05-19T00:00:00+08:00');
    const error = await server.refusal(() =>
      registerAs(owner, activity, late.id),
    );
    expect(error.message).toBe('This activity is over.');
  });

  test.each([{kind: 'wall'}, {kind: 'event', status: 'draft'}])(
    'a post with %o takes no registration',
    async fields => {
      const post = await createPostAs(owner, fields);
      const [person] = await createPeople(1);
      expect(
        await server.refusal(() => registerAs(owner, post, person.id)),
      ).toMatchObject({status: 409});
    },
  );

  test('a suspended person cannot be registered', async () => {
    const activity = await createActivityAs(owner);
    const {id} = await owner.post('/people', {
      name: 'Omar',
      status: 'suspended',
    });
    const error = await server.refusal(() => registerAs(owner, activity, id));
    expect(error.message).toBe('Omar is not an active member.');
  });

  test('registering again after cancelling reuses the registration', async () => {
    const {member, activity, registration} = await createRegisteredMember();
    await cancelAs(member, registration);
    expect(await registerAs(member, activity)).toMatchObject({
      id: registration.id,
      status: 'registered',
    });
  });
});

describe('a member', () => {
  test('cannot register another person', async () => {
    const {member, activity} = await createRegisteredMember();
    const [other] = await createPeople(1);
    expect(
      await server.refusal(() => registerAs(member, activity, other.id)),
    ).toMatchObject({status: 404});
  });

  test('cannot cancel another person’s registration', async () => {
    const {registration} = await createRegisteredMember();
    const other = await office.hire('member');
    expect(
      await server.refusal(() => cancelAs(other, registration)),
    ).toMatchObject({status: 404});
  });

  test('lists only their own registration', async () => {
    const {member, activity} = await createRegisteredMember();
    await registerAs(await office.hire('member'), activity);
    expect(
      await member.list(`/posts/${activity.id}/registrations`),
    ).toMatchObject([{personName: 'Lena'}]);
  });

  test('filters activities by their own registrations', async () => {
    const {member, registration} = await createRegisteredMember();
    await createActivityAs(owner);
    expect(await member.list('/posts', {registered: true})).toMatchObject([
      {ownRegistration: {id: registration.id}},
    ]);
  });

  test('cannot set attendance', async () => {
    const {member, registration} = await createRegisteredMember();
    const error = await server.refusal(() =>
      updateRegistrationAs(member, registration, {attended: true}),
    );
    expect(error.status).toBe(403);
  });

  test('cannot cancel after attending', async () => {
    const {member, registration} = await createRegisteredMember();
    const attended = await updateRegistrationAs(owner, registration, {
      attended: true,
    });
    expect(
      await server.refusal(() => cancelAs(member, attended)),
    ).toMatchObject({status: 409});
  });
});

describe('the office', () => {
  test('sees attendance in a member’s history', async () => {
    const {member, registration} = await createRegisteredMember();
    await updateRegistrationAs(owner, registration, {attended: true});
    expect(
      await owner.list(`/people/${member.personId}/registrations`),
    ).toMatchObject([{postTitle: 'Garden day', attended: true}]);
  });

  test('cannot set attendance on a cancelled registration', async () => {
    const {member, registration} = await createRegisteredMember();
    const cancelled = await cancelAs(member, registration);
    const error = await server.refusal(() =>
      updateRegistrationAs(owner, cancelled, {attended: true}),
    );
    expect(error.message).toBe('This sign-up is cancelled.');
  });

  test.each([{capacity: 1}, {kind: 'wall'}, {status: 'draft'}])(
    'cannot change an activity with two registrations to %o',
    async changes => {
      const {activity} = await createFullActivity(2);
      const error = await server.refusal(() =>
        updatePostAs(owner, activity, changes),
      );
      expect(Object.keys(error.fields)).toEqual(Object.keys(changes));
    },
  );

  test('cannot set a deadline after the start', async () => {
    const error = await server.refusal(() =>
      createActivityAs(owner, {eventAt: NOW, regDeadline: TOMORROW}),
    );
    expect(error.fields).toHaveProperty('regDeadline');
  });

  test.each([
    ['activity_changed', {venue: 'Boathouse'}],
    ['activity_cancelled', {archived: true}],
  ])('raises %s for registrants with %o', async (kind, changes) => {
    const {member, activity} = await createRegisteredMember({
      eventAt: TOMORROW,
    });
    await updatePostAs(owner, activity, changes);
    expect(await member.account.list('/alerts')).toMatchObject([{kind}]);
  });

  test('lists upcoming activities soonest first, with undated ones last', async () => {
    await createActivityAs(owner, {title: 'Undated'});
    await createActivityAs(owner, {title: 'Tomorrow', eventAt: TOMORROW});
    await createActivityAs(owner, {
      title: 'Today',
      eventAt: '2025-05-18T00:30:00+08:00',
    });
    await createActivityAs(owner, {
      title: 'Past',
      eventAt: '2025-05-17T23:30:00+08:00',
    });
    const upcoming = await owner.list('/posts', {when: 'upcoming'});
    expect(upcoming.map(({title}) => title)).toEqual([
      'Today',
      'Tomorrow',
      'Undated',
    ]);
  });
});

describe('engagement', () => {
  test('counts and lists a person with two registrations once', async () => {
    const {member} = await createRegisteredMember();
    await registerAs(member, await createActivityAs(owner));
    await createPeople(1);
    expect(await owner.get('/dashboard')).toMatchObject({engagedPeople: 1});
    expect(await owner.list('/dashboard/engaged-people')).toMatchObject([
      {name: 'Lena'},
    ]);
  });

  test('excludes registrations before the period', async () => {
    await createRegisteredMember();
    server.clock.set(TOMORROW);
    expect(await owner.get('/dashboard', {period: 'today'})).toMatchObject({
      engagedPeople: 0,
    });
  });
});

describe('a member who becomes inactive', () => {
  async function updatePerson({personId}, changes) {
    const {version} = await owner.get(`/people/${personId}`);
    await owner.patch(`/people/${personId}`, {version, ...changes});
  }

  test.each([{status: 'suspended'}, {status: 'left'}, {archived: true}])(
    'by %j frees their capacity',
    async changes => {
      const {activity, registrations} = await createFullActivity(2);
      await updatePerson(registrations[0], changes);
      expect((await getActivity(activity)).registeredCount).toBe(1);
    },
  );

  test('by leaving the workspace frees their capacity', async () => {
    const {member, activity} = await createRegisteredMember({
      eventAt: TOMORROW,
    });
    await member.post('/leave');
    expect((await getActivity(activity)).registeredCount).toBe(0);
  });

  test('by an import frees their capacity', async () => {
    const {activity, registrations} = await createFullActivity(2);
    await runImport(owner, 'people', [
      'Name,Status',
      `${registrations[0].personName},left`,
    ]);
    expect((await getActivity(activity)).registeredCount).toBe(1);
  });

  test('keeps a registration for an activity that has started', async () => {
    const {member, activity} = await createRegisteredMember({eventAt: NOW});
    await updatePerson(member, {status: 'left'});
    expect((await getActivity(activity)).registeredCount).toBe(1);
  });
});

test('a start time with microseconds does not repeat on the next page', async () => {
  await createActivityAs(owner, {eventAt: '2025-06-01T10:00:00.123456Z'});
  const later = await createActivityAs(owner, {eventAt: '2025-06-02T10:00Z'});
  const query = {when: 'upcoming', limit: 1};
  const {nextCursor: cursor} = await owner.get('/posts', query);
  expect(await owner.list('/posts', {...query, cursor})).toMatchObject([
    {id: later.id},
  ]);
});
