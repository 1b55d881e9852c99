import {test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {startBrowserTest} from '../support/browser';
import {addFacility, buildInterval} from '../support/facilities';

const {server, openPhone} = await startBrowserTest();

async function createUnitWithRecords(office, label, name) {
  const {owner} = office;
  const today = office.today();
  const {id: unitId} = await owner.post('/units', {label, areaSqm: 82.5});
  const {id: personId} = await owner.post('/people', {name, unitId});
  const facility = await addFacility(office, {name: `Court ${label}`});
  await owner.post('/invoices', {
    unitId,
    period: today.slice(0, 7),
    feeType: 'Maintenance',
    amountMinor: 18_000,
    dueDate: shiftDay(today, -5),
  });
  await owner.post('/visitors', {
    unitId,
    name: `Guest of ${label}`,
    expectedDate: today,
  });
  await owner.post('/incidents', {
    unitId,
    title: `Leak in ${label}`,
    description: 'Under the sink.',
  });
  await owner.post('/bookings', {
    facilityId: facility.id,
    personId,
    ...buildInterval(office, '10:00-11:00'),
  });
}

test("a unit's page shows that unit's records and no others", async () => {
  const office = await server.openOffice('property');
  await createUnitWithRecords(office, 'A-1', 'Lena Ortiz');
  await createUnitWithRecords(office, 'B-9', 'Omar Haddad');
  const phone = await openPhone(office.owner, office, {
    width: 320,
    height: 1400,
  });
  await phone.openTab('Property');
  await phone.screenshot('property-tiles-320');
  await phone.tap('Units');
  await phone.tap('A-1');

  await phone.sees('Lena Ortiz');
  await phone.sees('Balance of A-1');
  await phone.sees('Maintenance');
  await phone.sees('Guest of A-1');
  await phone.sees('Leak in A-1');
  await phone.sees('Court A-1');
  await phone.seesNo(/B-9|Omar/);
  await phone.screenshot('unit-320');
});
