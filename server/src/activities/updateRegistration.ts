import {hasEventEnded} from '@hallkeep/contract';
import type {BodyOf, Post, Registration, routes} from '@hallkeep/contract';
import {notFound, notPermitted, refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {posts} from '../posts/queries';
import {registrations} from './queries';
import {registerPerson} from './registerPerson';

function cancelRegistration(
  tx: Write,
  activity: Post,
  registration: Registration,
) {
  const hasEnded = hasEventEnded(activity, tx.now, tx.workspace.timeZone);
  if (isMember(tx) && (hasEnded || registration.attended)) {
    throw refused('It is too late to cancel this sign-up.');
  }
  if (activity.registeredCount === activity.capacity) {
    tx.announce('wall');
  }
  return registrations.update(tx, registration.id, {
    status: 'cancelled',
    attended: false,
  });
}

export async function updateRegistration(
  tx: Write,
  postId: string,
  id: string,
  {version, status, attended}: BodyOf<typeof routes.updateRegistration>,
) {
  if (attended !== undefined && isMember(tx)) {
    throw notPermitted();
  }
  const activity = await posts.lock(tx, postId);
  const registration = await registrations.lock(tx, id, version);
  if (registration.postId !== postId) {
    throw notFound('registration');
  }
  if (status === 'cancelled' && registration.status === 'registered') {
    await cancelRegistration(tx, activity, registration);
  }
  if (status === 'registered' && registration.status === 'cancelled') {
    await registerPerson(tx, activity, registration.personId);
  }
  tx.announce('activities', [registration.personId]);
  return registrations.update(tx, id, {attended});
}
