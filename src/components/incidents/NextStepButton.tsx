import type {Incident} from '@hallkeep/contract';
import {AssignButton} from './AssignButton';
import {IncidentStatusButton} from './IncidentStatusButton';

const buttonsByStatus = {
  assigned: {nextStatus: 'in_progress', label: 'Start work'},
  in_progress: {
    nextStatus: 'resolved',
    label: 'Resolve',
    done: 'Incident resolved',
  },
  resolved: {
    nextStatus: 'closed',
    label: 'Close incident',
    done: 'Incident closed',
    confirm: {
      title: 'Close this incident?',
      message: 'A closed incident cannot be reopened or changed.',
    },
  },
} as const;

/** The button that moves an incident forward from its current status. */
export function NextStepButton({incident}: {incident: Incident}) {
  const {status} = incident;
  if (status === 'closed') {
    return null;
  }
  return status === 'open' ? (
    <AssignButton incident={incident} />
  ) : (
    <IncidentStatusButton incident={incident} {...buttonsByStatus[status]} />
  );
}
