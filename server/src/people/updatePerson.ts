import {canChangePersonStatus} from '@hallkeep/contract';
import type {BodyOf, Person, PersonStatus, routes} from '@hallkeep/contract';
import {cancelFutureRegistrations} from '../activities/cancelFutureRegistrations';
import {cancelFutureBookings} from '../facilities/cancelFutureBookings';
import {notPermitted, refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {moveIn, moveOut} from '../units/moves';
import {changeMembership} from '../workspaces/changeMembership';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {people} from './queries';
import {setPersonStatus} from './setPersonStatus';

/** Also changes the status of the person's membership, if any. */
async function changePersonStatus(
  tx: CallerWrite,
  person: Person,
  status: PersonStatus,
) {
  if (!canChangePersonStatus(tx.caller, person)) {
    throw notPermitted();
  }
  if (status === 'waiting') {
    throw refused('Only a new application can be waiting.', 'status');
  }
  const {membershipId, membershipStatus} = person;
  const onlyInvited =
    membershipStatus === 'invited' && !person.membershipNeedsApproval;
  const keepsAccess =
    membershipStatus === 'left' || (onlyInvited && status === 'active');
  if (membershipId && !keepsAccess) {
    await changeMembership(tx, membershipId, {status});
  }
  await setPersonStatus(tx, person.id, status);
}

/** Ends what an archived person still holds: units, reservations and member access. */
async function detachPerson(tx: CallerWrite, {id, membershipId, role}: Person) {
  await moveOut(tx, {personId: id});
  await cancelFutureBookings(tx, id);
  await cancelFutureRegistrations(tx, [id]);
  if (membershipId && role === 'member') {
    await changeMembership(tx, membershipId, {status: 'left'});
  }
}

export async function updatePerson(
  tx: CallerWrite,
  id: string,
  body: BodyOf<typeof routes.updatePerson>,
) {
  const {version, status, unitId, relation = 'owner', ...details} = body;
  if (status || details.archived) {
    // A membership change locks the workspace before the person.
    await lockWorkspace(tx);
  }
  const person = await people.lock(tx, id, version);

  if (status && status !== person.status) {
    await changePersonStatus(tx, person, status);
  }
  if (unitId !== undefined && unitId !== person.unitId) {
    await moveOut(tx, {personId: id, unitId: person.unitId ?? undefined});
    if (unitId) {
      await moveIn(tx, {unitId, personId: id, relation});
    }
    // The link is another table's row, but moving must also raise the person's version.
    details.name ??= person.name;
  }
  if (details.archived) {
    await detachPerson(tx, person);
  }
  tx.announce('people', [id]);
  return people.update(tx, id, details);
}
