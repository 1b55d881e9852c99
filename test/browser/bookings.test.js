import {test} from 'vitest';
import {formatDayAs, shiftDay} from '@hallkeep/contract';
import {expect, startBrowserTest} from '../support/browser';
import {addFacility, buildInterval} from '../support/facilities';

const {server, openPhone, openTile} = await startBrowserTest();

/** A court of capacity 1 with tomorrow's 10:00–11:00 taken by `bookedBy`: owner or resident. */
async function createFixture(bookedBy) {
  const office = await server.openOffice('property');
  const unit = await office.owner.post('/units', {label: 'A-2-01'});
  const resident = await office.hire('member', {
    name: 'Lena Ortiz',
    unitId: unit.id,
  });
  const facility = await addFacility(office, {name: 'Tennis court'});
  const user = bookedBy === 'owner' ? office.owner : resident;
  await user.post('/bookings', {
    facilityId: facility.id,
    personId: resident.personId,
    ...buildInterval(office, '10:00-11:00'),
  });
  return office;
}

const selectTomorrow = (phone, office) =>
  phone.tap(formatDayAs(shiftDay(office.today(), 1), 'EEEE d MMMM'));

test('Overlapping booking', async () => {
  const office = await createFixture('owner');
  await office.owner.post('/people', {name: 'Omar Haddad'});
  const phone = await openTile(office, 'Facilities');
  await phone.tap('Tennis court');
  await selectTomorrow(phone, office);
  await phone.sees('Full');
  await phone.screenshot('calendar');

  await phone.tap('11:00, 1 left');
  await phone.choose('Resident', 'Omar Haddad');
  await phone.pickDate('From', '10:30');
  await phone.pickDate('Until', '11:30');
  await phone.tap('Book');

  await phone.sees('Tennis court is fully booked at that time.');
  await phone.screenshot('booking-refused');
  expect(await office.owner.list('/bookings')).toHaveLength(1);
});

test('a manager adds a facility and books a slot for a resident', async () => {
  const office = await createFixture('resident');
  const phone = await openTile(office, 'Facilities', {
    viewport: {width: 320, height: 640},
  });
  await phone.tap('Add a facility');
  await phone.fill('Name', 'Barbecue pits');
  await phone.fill('Capacity', '3');
  await phone.screenshot('facility-form-320');
  await phone.tap('Save');
  await phone.screenshot('facility-list-320');
  await phone.tap('Barbecue pits');
  await selectTomorrow(phone, office);
  await phone.tap('18:00, 3 left');
  await phone.choose('Resident', 'Lena Ortiz');
  await phone.tap('Book');
  await expect(phone.control('18:00, 2 left')).toBeVisible();
  await phone.screenshot('calendar-320');
});

test('the office approves a request from the dashboard', async () => {
  const office = await createFixture('resident');
  const phone = await openPhone(office.owner, office);
  await phone.tap('1 booking request');
  await phone.screenshot('booking-list');
  await phone.tap('Approve');
  await phone.sees('Booking confirmed');
  expect(await office.owner.list('/bookings')).toMatchObject([
    {status: 'confirmed'},
  ]);
});

test("the office moves a booking found on the unit's page", async () => {
  const phone = await openTile(await createFixture('owner'), 'Units');
  await phone.tap('A-2-01');
  await phone.tap(/Tomorrow, 10:00–11:00/);
  await phone.screenshot('booking');
  await phone.tap('Change time');
  await phone.pickDate('Until', '12:00');
  await phone.tap('Save');
  await phone.sees('Tomorrow, 10:00–12:00');
});

test('a closure cancels bookings only once the manager agrees', async () => {
  const office = await createFixture('owner');
  const phone = await openTile(office, 'Facilities', {
    viewport: {width: 320, height: 640},
  });
  await phone.tap('Tennis court');
  await selectTomorrow(phone, office);
  await phone.tap('Add closure');
  await phone.fill('Reason', 'Repainting the lines');
  await phone.tap('Add closure');
  await phone.sees('This period has 1 booking');
  await phone.screenshot('closure-form-320');
  await phone.tap('Cancel bookings in this period');
  await phone.tap('Add closure');
  await phone.sees('No bookings on this day.');
  await phone.screenshot('closure-320');
});
