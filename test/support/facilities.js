import {buildDayInterval, shiftDay} from '@hallkeep/contract';
import {unique} from './unique';

export const buildFacilityBody = overrides => ({
  name: unique('Court '),
  slotMinutes: 60,
  capacity: 1,
  openFrom: '07:00',
  openTo: '22:00',
  ...overrides,
});

export const addFacility = ({owner}, overrides) =>
  owner.post('/facilities', buildFacilityBody(overrides));

/** `times` is a range such as `10:00-11:00`; `day` defaults to tomorrow. */
export const buildInterval = (
  office,
  times,
  day = shiftDay(office.today(), 1),
) => buildDayInterval(day, ...times.split('-'), office.timeZone);
