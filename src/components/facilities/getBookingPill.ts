import {canApproveBooking} from '@hallkeep/contract';
import type {Booking} from '@hallkeep/contract';
import type {Status} from '../common';

export function getBookingPill(booking: Booking, now: Date): Status {
  switch (booking.status) {
    case 'confirmed':
      return {label: 'Confirmed', tone: 'green'};
    case 'cancelled':
      return {label: 'Cancelled', tone: 'red'};
    case 'requested':
      return canApproveBooking(booking, now)
        ? {label: 'Requested', tone: 'blue'}
        : {label: 'Expired', tone: 'muted'};
  }
}
