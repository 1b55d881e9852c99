import {describe, expect, test} from 'vitest';
import {instantAt, shiftDay} from '@hallkeep/contract';
import {addFacility, buildInterval} from '../support/facilities';
import {hireCaller} from '../support/staffedOffice';
import {race, startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;
const resident = await hireCaller(office, 'member');
const neighbour = await hireCaller(office, 'member');

/** Books tomorrow. The office books for `resident`, and a member for themselves. */
const bookFacility = ({id}, times, user = owner, overrides = {}) =>
  user.post('/bookings', {
    facilityId: id,
    personId: user.personId ?? resident.personId,
    ...buildInterval(office, times),
    ...overrides,
  });
const changeStatus = ({id}, status, user = owner) =>
  user.post(`/bookings/${id}/status`, {status});
const closeFacility = ({id}, times, overrides) =>
  owner.post(`/facilities/${id}/closures`, {
    ...buildInterval(office, times),
    reason: 'Resurfacing',
    ...overrides,
  });
const updateFacility = ({id, version}, changes) =>
  owner.patch(`/facilities/${id}`, {version, ...changes});
const moveBooking = ({id, version}, times) =>
  owner.patch(`/bookings/${id}`, {version, ...buildInterval(office, times)});
const getRefusalMessage = async call => (await server.refusal(call)).message;
const findAlert = async (user, {id}) =>
  (await user.account.list('/alerts')).find(({entityId}) => entityId === id);

describe('capacity', () => {
  test('refuses an overlap at capacity 1', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '10:00-11:00');
    expect(
      await getRefusalMessage(() => bookFacility(facility, '10:30-11:30')),
    ).toMatch(/fully booked/);
  });

  test('accepts back-to-back bookings at capacity 1', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '10:00-11:00');
    expect((await bookFacility(facility, '11:00-12:00')).status).toBe(
      'confirmed',
    );
  });

  test('is measured at the busiest instant', async () => {
    const facility = await addFacility(office, {capacity: 2});
    await bookFacility(facility, '10:00-11:00');
    await bookFacility(facility, '11:00-12:00');
    expect((await bookFacility(facility, '10:30-11:30')).status).toBe(
      'confirmed',
    );
  });

  test.each([
    {requestCount: 2, capacity: 1},
    {requestCount: 30, capacity: 3},
  ])(
    '$requestCount concurrent bookings leave $capacity',
    async ({requestCount, capacity}) => {
      const facility = await addFacility(office, {capacity});
      const {won: people} = await race(requestCount, () =>
        owner.post('/people', {name: 'Player'}),
      );
      await race(requestCount, index =>
        bookFacility(facility, '10:00-11:00', owner, {
          personId: people[index].id,
        }),
      );
      expect(
        await owner.list('/bookings', {facilityId: facility.id}),
      ).toHaveLength(capacity);
    },
  );

  test("is used by a neighbour's pending request", async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '10:00-11:00', neighbour);
    expect(
      await getRefusalMessage(() =>
        bookFacility(facility, '10:00-11:00', resident),
      ),
    ).toMatch(/fully booked/);
  });

  test('is released by a cancellation', async () => {
    const facility = await addFacility(office);
    await changeStatus(
      await bookFacility(facility, '10:00-11:00'),
      'cancelled',
      resident,
    );
    expect((await bookFacility(facility, '10:00-11:00')).status).toBe(
      'confirmed',
    );
  });

  test('cannot be lowered below the upcoming bookings', async () => {
    const facility = await addFacility(office, {capacity: 3});
    await race(2, () => bookFacility(facility, '10:00-11:00'));
    const error = await server.refusal(() =>
      updateFacility(facility, {capacity: 1}),
    );
    expect(error.fields).toHaveProperty('capacity');
  });
});

describe('facility', () => {
  test.each([
    ['openTo', {openFrom: '10:00', openTo: '09:00'}],
    ['slotMinutes', {openFrom: '10:00', openTo: '10:30'}],
    ['capacity', {capacity: 0}],
  ])('rejects an invalid %s', async (fieldName, overrides) => {
    const error = await server.refusal(() => addFacility(office, overrides));
    expect(Object.keys(error.fields)).toEqual([fieldName]);
  });

  test('cannot be archived with an upcoming booking', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '10:00-11:00');
    expect(
      await getRefusalMessage(() => updateFacility(facility, {archived: true})),
    ).toMatch(/1 upcoming booking/);
  });

  test('takes no bookings once archived', async () => {
    const facility = await updateFacility(await addFacility(office), {
      archived: true,
    });
    expect(
      await getRefusalMessage(() => bookFacility(facility, '10:00-11:00')),
    ).toMatch(/archived/);
  });

  test('availability shows a resident the places left in each slot', async () => {
    const facility = await addFacility(office, {
      capacity: 2,
      openFrom: '09:00',
      openTo: '13:30',
    });
    await bookFacility(facility, '10:30-12:00', neighbour);
    await bookFacility(facility, '11:00-12:00', neighbour);
    await closeFacility(facility, '12:00-13:00');
    const day = shiftDay(office.today(), 1);
    const {slots} = await resident.get(
      `/facilities/${facility.id}/availability`,
      {day},
    );
    expect(slots).toEqual([
      {
        ...buildInterval(office, '09:00-10:00'),
        status: 'available',
        placesLeft: 2,
      },
      {
        ...buildInterval(office, '10:00-11:00'),
        status: 'available',
        placesLeft: 1,
      },
      {...buildInterval(office, '11:00-12:00'), status: 'full', placesLeft: 0},
      {
        ...buildInterval(office, '12:00-13:00'),
        status: 'closed',
        placesLeft: 0,
      },
    ]);
  });
});

describe('closure', () => {
  test('refuses bookings with its reason', async () => {
    const facility = await addFacility(office);
    await closeFacility(facility, '10:00-12:00');
    expect(
      await getRefusalMessage(() => bookFacility(facility, '11:30-12:30')),
    ).toMatch(/Resurfacing/);
  });

  test('frees its time when removed', async () => {
    const facility = await addFacility(office);
    const {id} = await closeFacility(facility, '10:00-12:00');
    await owner.delete(`/facility-closures/${id}`);
    expect((await bookFacility(facility, '10:00-11:00')).status).toBe(
      'confirmed',
    );
  });

  test('is refused over bookings without `cancelBookings`', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '10:00-11:00');
    expect(
      await getRefusalMessage(() => closeFacility(facility, '10:00-12:00')),
    ).toMatch(/1 booking/);
  });

  test('cancels only the bookings that it overlaps', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '09:00-10:00');
    await bookFacility(facility, '10:00-11:00');
    await closeFacility(facility, '10:00-12:00', {cancelBookings: true});
    expect(
      await owner.list('/bookings', {facilityId: facility.id, upcoming: true}),
    ).toMatchObject([{status: 'confirmed'}, {status: 'cancelled'}]);
  });

  test('alerts the resident whose booking it cancels', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '10:00-11:00');
    await closeFacility(facility, '10:00-12:00', {cancelBookings: true});
    expect(await findAlert(resident, facility)).toMatchObject({
      kind: 'facility_closed',
    });
  });

  test('and a concurrent booking never both succeed', async () => {
    const facility = await addFacility(office);
    const {won} = await race(2, index =>
      [closeFacility, bookFacility][index](facility, '10:00-11:00'),
    );
    expect(won).toHaveLength(1);
  });
});

describe('request', () => {
  const requestBooking = async (user = resident) =>
    bookFacility(await addFacility(office), '10:00-11:00', user);

  test('alerts the office', async () => {
    expect(await findAlert(owner, await requestBooking())).toMatchObject({
      kind: 'booking_requested',
    });
  });

  test('alerts the resident when approved', async () => {
    const booking = await changeStatus(await requestBooking(), 'confirmed');
    expect(await findAlert(resident, booking)).toMatchObject({
      title: 'Your booking is confirmed',
    });
  });

  test('cannot be approved by the resident', async () => {
    const booking = await requestBooking();
    expect(
      await getRefusalMessage(() =>
        changeStatus(booking, 'confirmed', resident),
      ),
    ).toBe('Not permitted');
  });

  test.each(['requested', 'confirmed', 'cancelled'])(
    'cannot become %s once cancelled',
    async status => {
      const booking = await changeStatus(await requestBooking(), 'cancelled');
      expect(
        (await server.refusal(() => changeStatus(booking, status))).code,
      ).toBe('refused');
    },
  );

  test("cannot be made in a neighbour's name", async () => {
    const facility = await addFacility(office);
    const error = await server.refusal(() =>
      bookFacility(facility, '10:00-11:00', resident, {
        personId: neighbour.personId,
      }),
    );
    expect(error.status).toBe(404);
  });

  test('is invisible to a neighbour', async () => {
    const booking = await requestBooking();
    expect(
      await neighbour.list('/bookings', {facilityId: booking.facilityId}),
    ).toEqual([]);
    expect(
      (
        await server.refusal(() =>
          changeStatus(booking, 'cancelled', neighbour),
        )
      ).status,
    ).toBe(404);
  });

  test('is limited to 20 pending for each resident', async () => {
    const member = await office.hire('member', {});
    const facility = await addFacility(office, {capacity: 50});
    const {won} = await race(22, () =>
      bookFacility(facility, '10:00-11:00', member),
    );
    expect(won).toHaveLength(20);
  });

  test('cannot be cancelled by the resident after its start', async () => {
    const booking = await requestBooking();
    server.clock.set(booking.start);
    expect(
      await getRefusalMessage(() =>
        changeStatus(booking, 'cancelled', resident),
      ),
    ).toMatch(/has started/);
  });

  test('cannot be approved after its end', async () => {
    const booking = await requestBooking();
    server.clock.set(booking.end);
    expect(
      await getRefusalMessage(() => changeStatus(booking, 'confirmed')),
    ).toMatch(/cannot be approved/);
  });
});

describe('rescheduling', () => {
  test("ignores the booking's own previous time", async () => {
    const booking = await bookFacility(
      await addFacility(office),
      '10:00-11:00',
    );
    expect(await moveBooking(booking, '10:30-11:30')).toMatchObject(
      buildInterval(office, '10:30-11:30'),
    );
  });

  test('refuses a time that is full', async () => {
    const facility = await addFacility(office);
    await bookFacility(facility, '11:00-12:00');
    const booking = await bookFacility(facility, '10:00-11:00');
    expect(
      await getRefusalMessage(() => moveBooking(booking, '10:30-11:30')),
    ).toMatch(/fully booked/);
  });
});

describe('time', () => {
  test.each(['06:59-08:00', '21:00-22:01'])(
    'refuses %s, outside opening hours',
    async times => {
      const facility = await addFacility(office);
      expect(
        await getRefusalMessage(() => bookFacility(facility, times)),
      ).toMatch(/open from 07:00 to 22:00/);
    },
  );

  test('accepts a booking until a midnight closing time', async () => {
    const facility = await addFacility(office, {openTo: '00:00'});
    expect((await bookFacility(facility, '23:00-00:00')).status).toBe(
      'confirmed',
    );
  });

  test('rejects an end that is not after the start', async () => {
    const facility = await addFacility(office);
    const error = await server.refusal(() =>
      bookFacility(facility, '10:00-10:00'),
    );
    expect(error).toMatchObject({
      status: 400,
      fields: {end: expect.any(String)},
    });
  });

  test("refuses today's 07:30 at 08:05", async () => {
    const facility = await addFacility(office);
    const interval = buildInterval(office, '07:30-08:30');
    server.clock.set(buildInterval(office, '08:05-09:00').start);
    expect(
      await getRefusalMessage(() =>
        bookFacility(facility, '07:30-08:30', owner, interval),
      ),
    ).toMatch(/already passed/);
  });

  test('Berlin opens at 07:00Z on the day that daylight saving starts', async () => {
    const berlin = await server.openOffice('property', {
      timeZone: 'Europe/Berlin',
    });
    const facility = await addFacility(berlin, {openFrom: '09:00'});
    const person = await berlin.owner.post('/people', {name: 'Jonas Weber'});
    const booking = await berlin.owner.post('/bookings', {
      facilityId: facility.id,
      personId: person.id,
      start: '2027-03-28T09:00:00+02:00',
      end: '2027-03-28T10:00:00+02:00',
    });
    expect(booking.start).toBe('2027-03-28T07:00:00.000Z');
  });
});

test('the list searches by resident, unit and facility', async () => {
  const facility = await addFacility(office, {name: 'Rooftop terrace'});
  const unit = await owner.post('/units', {label: 'Z-99'});
  const person = await owner.post('/people', {
    name: 'Zoë Larsen',
    unitId: unit.id,
  });
  const {id} = await bookFacility(facility, '10:00-11:00', owner, {
    personId: person.id,
  });
  for (const q of ['zoe', 'z-99', 'rooftop']) {
    expect(await owner.list('/bookings', {q})).toMatchObject([{id}]);
  }
});

test('the dashboard counts a resident who booked as engaged', async () => {
  const building = await server.openOffice('property');
  const member = await building.hire('member', {});
  await bookFacility(await addFacility(building), '10:00-11:00', member);
  expect((await building.owner.get('/dashboard')).engagedPeople).toBe(1);
});

describe('a booking across midnight', () => {
  const ALWAYS_OPEN = {openFrom: '00:00', openTo: '00:00'};

  const bookOvernight = (facility, endTime) =>
    bookFacility(facility, '23:00-00:00', owner, {
      end: instantAt(shiftDay(office.today(), 2), endTime, office.timeZone),
    });

  test('is accepted by a facility that never closes', async () => {
    const facility = await addFacility(office, ALWAYS_OPEN);
    expect((await bookOvernight(facility, '01:00')).status).toBe('confirmed');
  });

  test('is refused beyond 24 hours', async () => {
    const facility = await addFacility(office, ALWAYS_OPEN);
    expect(
      await getRefusalMessage(() => bookOvernight(facility, '23:01')),
    ).toContain('24 hours');
  });

  test('is refused by a facility that closes at midnight', async () => {
    const facility = await addFacility(office, {openTo: '00:00'});
    expect(
      await getRefusalMessage(() => bookOvernight(facility, '01:00')),
    ).toContain('is open from 07:00 to 00:00');
  });
});

test('a closing time of 24:00 is stored as midnight', async () => {
  expect((await addFacility(office, {openTo: '24:00'})).openTo).toBe('00:00');
});

describe('the list of a resident’s second unit', () => {
  async function listSecondUnitBookings(startsOn) {
    const {personId} = await hireCaller(office, 'member');
    const {id: unitId} = await owner.post('/units', {label: unique('B-')});
    await owner.post('/residencies', {
      unitId,
      personId,
      relation: 'owner',
      startsOn,
    });
    await bookFacility(await addFacility(office), '10:00-11:00', owner, {
      personId,
    });
    return owner.list('/bookings', {unitId});
  }

  test('includes their booking', async () => {
    expect(await listSecondUnitBookings(office.today())).toHaveLength(1);
  });

  test('omits a booking from before they moved in', async () => {
    expect(await listSecondUnitBookings(shiftDay(office.today(), 2))).toEqual(
      [],
    );
  });
});

test('archiving a resident cancels their future bookings', async () => {
  const {id: personId, version} = await owner.post('/people', {name: 'Omar'});
  const facility = await addFacility(office);
  const {id} = await bookFacility(facility, '10:00-11:00', owner, {personId});
  await owner.patch(`/people/${personId}`, {version, archived: true});
  expect((await owner.get(`/bookings/${id}`)).status).toBe('cancelled');
});
