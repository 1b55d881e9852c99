import type {InferType} from 'yup';
import {is, record} from '../wire';

export const registrationStatuses = ['registered', 'cancelled'] as const;
export type RegistrationStatus = (typeof registrationStatuses)[number];

export const registrationRecord = record({
  postId: is.id,
  postTitle: is.text,
  eventAt: is.instant.nullable(),
  personId: is.id,
  personName: is.text,
  status: is.oneOf(registrationStatuses),
  attended: is.flag,
  /** Later than `createdAt` if the person cancelled and registered again. */
  registeredAt: is.instant,
});
export type Registration = InferType<typeof registrationRecord>;
