import {mayApprove} from '@hallkeep/contract';
import type {BodyOf, Person, PersonStatus, routes} from '@hallkeep/contract';
import {notPermitted, refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {moveIn, moveOut} from '../units/moves';
import {changeMembership} from '../workspaces/changeMembership';
import {people} from './queries';
import {setPersonStatus} from './setPersonStatus';

/** Moves a person's standing, and with it their access, by the team's rules. */
export async function changeStanding(
  tx: CallerWrite,
  person: Person,
  status: PersonStatus,
) {
  if (person.status === 'waiting' && !mayApprove(tx.caller)) {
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

export async function updatePerson(
  tx: CallerWrite,
  id: string,
  body: BodyOf<typeof routes.updatePerson>,
) {
  const {version, status, unitId, relation = 'owner', ...details} = body;
  const person = await people.lock(tx, id, version);

  if (status && status !== person.status) {
    await changeStanding(tx, person, status);
  }
  if (unitId !== undefined && unitId !== person.unitId) {
    await moveOut(tx, {personId: id, unitId: person.unitId ?? undefined});
    if (unitId) {
      await moveIn(tx, {unitId, personId: id, relation});
    }
  }
  if (details.archived) {
    await moveOut(tx, {personId: id});
    if (person.membershipId && person.role === 'member') {
      await changeMembership(tx, person.membershipId, {status: 'left'});
    }
  }
  tx.announce('people', [id]);
  return people.update(tx, id, details);
}
