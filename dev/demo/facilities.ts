import {buildDayInterval, routes} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

export async function seedFacilities({
  call,
  day,
  people,
  travelTo,
  workspace,
}: DemoOffice) {
  const createFacility = (
    name: string,
    slotMinutes: number,
    capacity: number,
    openFrom: string,
  ) =>
    call('manager', routes.createFacility, {
      body: {name, slotMinutes, capacity, openFrom, openTo: '22:00'},
    });
  const buildInterval = (dayOffset: number, from: string, until: string) =>
    buildDayInterval(day(dayOffset), from, until, workspace.timeZone);

  const court = await createFacility('Tennis court', 60, 1, '07:00');
  const pits = await createFacility('Barbecue pits', 120, 3, '10:00');
  const hall = await createFacility('Function room', 240, 1, '10:00');

  const demoBookings = [
    {facility: court, personIndex: 0, ...buildInterval(-2, '18:00', '19:00')},
    {facility: court, personIndex: 3, ...buildInterval(0, '08:00', '09:00')},
    {facility: court, personIndex: 6, ...buildInterval(0, '19:00', '21:00')},
    {facility: court, personIndex: 8, ...buildInterval(1, '07:00', '08:00')},
    {facility: pits, personIndex: 5, ...buildInterval(1, '18:00', '20:00')},
    {facility: pits, personIndex: 11, ...buildInterval(1, '18:00', '22:00')},
  ];
  travelTo(-3);
  for (const {facility, personIndex, ...interval} of demoBookings) {
    await call('staff', routes.createBooking, {
      body: {
        facilityId: facility.id,
        personId: people[personIndex]!.id,
        ...interval,
      },
    });
  }

  travelTo(-1);
  await call('member', routes.createBooking, {
    body: {
      facilityId: hall.id,
      personId: people[0]!.id,
      ...buildInterval(6, '14:00', '18:00'),
    },
  });
  await call('manager', routes.createClosure, {
    id: court.id,
    body: {
      reason: 'Repainting the lines',
      ...buildInterval(3, '07:00', '15:00'),
    },
  });
}
