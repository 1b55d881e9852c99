import {dayIn} from '../dates';
import type {Post} from '../posts';

export type RegistrationState =
  'open' | 'full' | 'closed' | 'ended' | 'unpublished';

/** An event lasts until the end of its day in the workspace's time zone. */
export const hasEventEnded = (
  {eventAt}: Pick<Post, 'eventAt'>,
  now: Date,
  zone: string,
): boolean => eventAt !== null && dayIn(eventAt, zone) < dayIn(now, zone);

export function getRegistrationState(
  activity: Post,
  now: Date,
  zone: string,
): RegistrationState {
  const {status, archived, regDeadline, capacity, registeredCount} = activity;
  if (status !== 'published' || archived) {
    return 'unpublished';
  }
  if (hasEventEnded(activity, now, zone)) {
    return 'ended';
  }
  if (regDeadline !== null && now >= new Date(regDeadline)) {
    return 'closed';
  }
  return capacity !== null && registeredCount >= capacity ? 'full' : 'open';
}
