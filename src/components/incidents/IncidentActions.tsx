import {
  getIncidentTransitionError,
  getReopenDeadline,
} from '@hallkeep/contract';
import type {Incident} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {ButtonRow, Text} from '../common';
import {AssignButton} from './AssignButton';
import {IncidentStatusButton} from './IncidentStatusButton';
import {NextStepButton} from './NextStepButton';

export function IncidentActions({incident}: {incident: Incident}) {
  const {resolvedAt} = incident;
  const {instant} = useWorkspace();
  const now = useNow();
  const canReopen =
    resolvedAt !== null &&
    !getIncidentTransitionError(incident, 'in_progress', now);
  return (
    <>
      {canReopen && (
        <Text size={12} tone="muted" className="text-center">
          Can be reopened until {instant(getReopenDeadline(resolvedAt))}
        </Text>
      )}
      <ButtonRow>
        {!resolvedAt && !!incident.assigneeId && (
          <AssignButton incident={incident} />
        )}
        {canReopen && (
          <IncidentStatusButton
            incident={incident}
            nextStatus="in_progress"
            label="Reopen"
            look="outline"
          />
        )}
        <NextStepButton incident={incident} />
      </ButtonRow>
    </>
  );
}
