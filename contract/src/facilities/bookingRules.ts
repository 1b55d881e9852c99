import {isAfter} from 'date-fns/isAfter';
import type {Role} from '../access';
import type {Booking} from './records';

type BookingState = Pick<Booking, 'status' | 'start' | 'end'>;

export const canApproveBooking = ({status, end}: BookingState, now: Date) =>
  status === 'requested' && isAfter(end, now);

/** The office can also cancel after the start, to record a no-show. */
export const canCancelBooking = (
  {status, start}: BookingState,
  role: Role,
  now: Date,
) => status !== 'cancelled' && (role !== 'member' || isAfter(start, now));

export const canRescheduleBooking = ({status, end}: BookingState, now: Date) =>
  status !== 'cancelled' && isAfter(end, now);
