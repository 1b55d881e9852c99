import type {InferType} from 'yup';
import {buildDayInterval, dayIn, field, timeIn} from '@hallkeep/contract';
import type {Interval} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {TwoColumns} from '../common';
import {DateField} from '../fields';

/** The form's view of an interval: one day and two times of day. */
export const bookingTimeSchema = field.shape({
  day: field.day,
  start: field.timeOfDay,
  end: field.timeOfDay,
});
type BookingTime = InferType<typeof bookingTimeSchema>;

export const toBookingTime = (
  {start, end}: Interval,
  zone: string,
): BookingTime => ({
  day: dayIn(start, zone),
  start: timeIn(start, zone),
  end: timeIn(end, zone),
});

export const toInterval = ({day, start, end}: BookingTime, zone: string) =>
  buildDayInterval(day, start, end, zone);

export function BookingTimeFields() {
  const {today} = useWorkspace();
  return (
    <>
      <DateField name="day" label="Day" min={today} />
      <TwoColumns>
        <DateField name="start" label="From" mode="time" />
        <DateField name="end" label="Until" mode="time" />
      </TwoColumns>
    </>
  );
}
