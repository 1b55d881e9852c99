import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {incidents} from './queries';

export async function lockEditableIncident(
  tx: Write,
  id: string,
  version?: number,
) {
  const incident = await incidents.lock(tx, id, version);
  if (incident.status === 'closed') {
    throw refused('This incident is closed and can no longer be changed.');
  }
  return incident;
}
