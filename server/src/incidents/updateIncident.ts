import type {BodyOf, routes} from '@hallkeep/contract';
import {resolveImageIds} from '../images/resolveImageIds';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {raiseAssignmentAlert, raiseStatusAlert} from './alerts';
import {lockEditableIncident} from './lockEditableIncident';
import {replacePhotos} from './photos';
import {incidents, selectAssignees} from './queries';

const assertAssignable = (tx: Write, userId: string) =>
  selectAssignees(tx)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() =>
      refused('Choose an active owner, manager or staff member.', 'assigneeId'),
    );

export async function updateIncident(
  tx: Write,
  id: string,
  {version, photoUrls, ...changes}: BodyOf<typeof routes.updateIncident>,
) {
  const current = await lockEditableIncident(tx, id, version);
  if (changes.assigneeId === null && current.assigneeId) {
    throw refused(
      'An incident can be reassigned, but not unassigned.',
      'assigneeId',
    );
  }
  if (changes.assigneeId) {
    await assertAssignable(tx, changes.assigneeId);
  }
  if (photoUrls) {
    const photoIds = await resolveImageIds(tx, photoUrls, current.photoUrls);
    await replacePhotos(tx, id, photoIds);
  }

  const isFirstAssignment = current.status === 'open' && !!changes.assigneeId;
  const updated = await incidents.update(tx, id, {
    ...changes,
    status: isFirstAssignment ? 'assigned' : current.status,
  });
  if (updated.assigneeId !== current.assigneeId) {
    await raiseAssignmentAlert(tx, updated);
  }
  if (isFirstAssignment) {
    await raiseStatusAlert(tx, updated);
  }
  tx.announce('incidents', [current.personId, updated.personId]);
  return updated;
}
