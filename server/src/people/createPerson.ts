import {mayApprove} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import type {CallerWrite} from '../platform/scopes';
import {moveIn} from '../units/moves';
import {people} from './queries';
import {buildStatusColumns} from './setPersonStatus';

export async function createPerson(
  tx: CallerWrite,
  body: Omit<BodyOf<typeof routes.createPerson>, 'inviteAs'>,
) {
  const {unitId, relation = 'owner', status = 'active', ...details} = body;
  const {id, joinedAt} = await people.insert(tx, {
    ...details,
    ...buildStatusColumns(tx, mayApprove(tx.caller) ? status : 'waiting'),
    joinedAt: details.joinedAt ?? tx.today,
  });
  if (unitId) {
    await moveIn(tx, {unitId, personId: id, relation, startsOn: joinedAt});
  }
  return people.get(tx, id);
}
