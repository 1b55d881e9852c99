import type {BodyOf, routes} from '@hallkeep/contract';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import {equals} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {residencies, units} from './queries';

// A stream knows its member's units from when it opened, so each move closes it.

export async function moveIn(tx: Write, link: BodyOf<typeof routes.moveIn>) {
  const person = await people.lock(tx, link.personId);
  const unit = await units.lock(tx, link.unitId);
  if (unit.archived) {
    throw refused(`${unit.label} is archived.`, 'unitId');
  }
  if (person.archived) {
    throw refused(`${person.name} is archived.`, 'personId');
  }
  tx.recheckAccess([person.id]);
  return residencies.insert(tx, {...link, startsOn: link.startsOn ?? tx.today});
}

/** Unlinks a person from one unit, or from all of theirs. */
export async function moveOut(
  tx: Write,
  {personId, unitId}: {personId: string; unitId?: string},
) {
  await tx.db
    .deleteFrom('residencies')
    .where(eb => eb.and({workspaceId: tx.workspace.id, personId}))
    .where(equals('unitId', unitId))
    .execute();
  tx.recheckAccess([personId]);
}
