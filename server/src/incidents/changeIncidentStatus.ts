import {getIncidentTransitionError} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import {assertExpectedStatus} from '../platform/database/records';
import type {CallerWrite} from '../platform/scopes';
import {raiseStatusAlert} from './alerts';
import {incidents} from './queries';

export async function changeIncidentStatus(
  tx: CallerWrite,
  id: string,
  {status, version, from}: BodyOf<typeof routes.changeIncidentStatus>,
) {
  const current = await incidents.lock(tx, id, version);
  assertExpectedStatus(current, from);
  const error = getIncidentTransitionError(current, status, tx.now);
  if (error) {
    throw refused(error);
  }
  const isResolved = status === 'resolved' || status === 'closed';
  const updated = await incidents.update(tx, id, {
    status,
    assigneeId: current.assigneeId ?? tx.caller.userId,
    resolvedAt: isResolved ? (current.resolvedAt ?? tx.now) : null,
  });
  await raiseStatusAlert(tx, updated);
  tx.announce('incidents', [updated.personId]);
  return updated;
}
