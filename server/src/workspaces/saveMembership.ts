import type {Updateable} from 'kysely';
import type {Membership, PersonStatus} from '@hallkeep/contract';
import {deleteUserAlerts} from '../alerts/deleteUserAlerts';
import {setPersonStatus} from '../people/setPersonStatus';
import {refused} from '../platform/AppError';
import type {Tables} from '../platform/database/tables';
import type {Write} from '../platform/scopes';
import {memberships} from './queries';

function personStatusAfter(
  before: Membership,
  after: Membership,
): PersonStatus | undefined {
  const {status} = after;
  // An invitation, open or withdrawn, says nothing of the person's standing.
  const wasOnlyInvited = before.status === 'invited' && status !== 'active';
  if (status === before.status || status === 'invited' || wasOnlyInvited) {
    return undefined;
  }
  return status === 'applied' ? 'waiting' : status;
}

async function keepAnOwner(tx: Write) {
  const owner = await memberships
    .select(tx)
    .where('role', '=', 'owner')
    .where('memberships.status', '=', 'active')
    .executeTakeFirst();
  if (!owner) {
    throw refused('A workspace must keep at least one owner.');
  }
}

/** Every change to a membership ends here. Lock the workspace before reading `before`. */
export async function saveMembership(
  tx: Write,
  before: Membership,
  changes: Updateable<Tables['memberships']>,
) {
  const after = await memberships.update(tx, before.id, changes);
  if (before.role === 'owner') {
    await keepAnOwner(tx);
  }
  const personStatus = personStatusAfter(before, after);
  if (after.personId && personStatus) {
    await setPersonStatus(tx, after.personId, personStatus);
  }
  const hasSameScope =
    before.role === after.role && before.personId === after.personId;
  if (after.status === 'left' || (after.role === 'member' && !hasSameScope)) {
    // Alerts raised for the previous role or Person describe other people's records.
    await deleteUserAlerts(tx, after.userId);
  }
  tx.announce('memberships');
  tx.recheckAccess([after.userId]);
  return after;
}
