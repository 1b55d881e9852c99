import type {InferType} from 'yup';
import {is, record} from '../wire';

const timeOfDay = is.text.meta({examples: ['09:00']});
const interval = {start: is.instant, end: is.instant};

export const facilityRecord = record({
  workspaceId: is.id,
  name: is.text,
  slotMinutes: is.integer,
  /** The maximum number of simultaneous bookings. */
  capacity: is.integer,
  openFrom: timeOfDay,
  /** `00:00` is the midnight that ends the day. */
  openTo: timeOfDay,
  archived: is.flag,
  /** Upcoming requests that the caller can read. */
  requestCount: is.integer,
});
export type Facility = InferType<typeof facilityRecord>;

export const closureRecord = record({
  facilityId: is.id,
  ...interval,
  reason: is.text,
});
export type Closure = InferType<typeof closureRecord>;

export const slotRecord = is.shape({
  ...interval,
  status: is.oneOf(['available', 'full', 'closed', 'past'] as const),
  /** Zero unless `status` is `available`. */
  placesLeft: is.integer,
});
export type Slot = InferType<typeof slotRecord>;

export const bookingStatuses = ['requested', 'confirmed', 'cancelled'] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const bookingRecord = record({
  workspaceId: is.id,
  facilityId: is.id,
  facilityName: is.text,
  personId: is.id,
  personName: is.text,
  /** The person's first unit at the time of booking. */
  unitId: is.id.nullable(),
  unitLabel: is.text.nullable(),
  ...interval,
  status: is.oneOf(bookingStatuses),
});
export type Booking = InferType<typeof bookingRecord>;
