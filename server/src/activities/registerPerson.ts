import {getRegistrationState} from '@hallkeep/contract';
import type {Post, RegistrationState} from '@hallkeep/contract';
import {assertPersonActive} from '../people/assertPersonStatus';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {registrations} from './queries';

const refusalMessages: Record<Exclude<RegistrationState, 'open'>, string> = {
  full: 'This activity is full.',
  closed: 'Sign-up has closed.',
  ended: 'This activity is over.',
  unpublished: 'This activity is not published.',
};

/** The caller must hold the lock on `activity`, which serialises the capacity check. */
export async function registerPerson(
  tx: Write,
  activity: Post,
  personId: string,
) {
  // Locked, so that a concurrent suspension finds and cancels this registration.
  const person = await people.lock(tx, personId);
  if (activity.kind !== 'event') {
    throw refused('Only an activity takes sign-ups.');
  }
  assertPersonActive(tx, person);
  const existing = await registrations
    .select(tx)
    .where('postId', '=', activity.id)
    .where('personId', '=', personId)
    .executeTakeFirst();
  if (existing?.status === 'registered') {
    throw refused(`${person.name} has already signed up.`, 'personId');
  }
  const state = getRegistrationState(activity, tx.now, tx.workspace.timeZone);
  if (state !== 'open') {
    throw refused(refusalMessages[state]);
  }

  tx.announce('activities', [personId]);
  // Every member refetches on `wall`, so it is sent only when availability changes.
  if (activity.registeredCount + 1 === activity.capacity) {
    tx.announce('wall');
  }
  const values = {status: 'registered', registeredAt: tx.now} as const;
  return existing
    ? registrations.update(tx, existing.id, values)
    : registrations.insert(tx, {...values, postId: activity.id, personId});
}
