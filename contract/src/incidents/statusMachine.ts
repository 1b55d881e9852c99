import {millisecondsInDay} from 'date-fns/constants';
import {inWords} from '../text';

export const incidentStatuses = [
  'open',
  'assigned',
  'in_progress',
  'resolved',
  'closed',
] as const;
export type IncidentStatus = (typeof incidentStatuses)[number];

export const INCIDENT_REOPEN_DAYS = 7;

const transitions: Record<IncidentStatus, IncidentStatus[]> = {
  open: ['assigned'],
  assigned: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed', 'in_progress'],
  closed: [],
};

interface IncidentState {
  status: IncidentStatus;
  resolvedAt: string | null;
}

/** The last instant, in epoch milliseconds, at which an incident can be reopened. */
export const getReopenDeadline = (resolvedAt: string) =>
  Date.parse(resolvedAt) + INCIDENT_REOPEN_DAYS * millisecondsInDay;

/** The user-facing reason why the transition is refused; undefined if it is allowed. */
export function getIncidentTransitionError(
  {status, resolvedAt}: IncidentState,
  nextStatus: IncidentStatus,
  now: Date,
): string | undefined {
  if (!transitions[status].includes(nextStatus)) {
    return `An incident cannot go from “${inWords(status)}” to “${inWords(nextStatus)}”.`;
  }
  const isReopening = resolvedAt !== null && nextStatus === 'in_progress';
  if (isReopening && now.getTime() > getReopenDeadline(resolvedAt)) {
    return `This was resolved more than ${INCIDENT_REOPEN_DAYS} days ago. Report a new incident.`;
  }
  return undefined;
}
