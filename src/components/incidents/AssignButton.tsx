import {inWords, routes} from '@hallkeep/contract';
import type {Incident} from '@hallkeep/contract';
import {useUser} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {SheetButton} from '../common';
import {RecordSheet} from '../fields';

export function AssignButton({incident}: {incident: Incident}) {
  const {id, version, assigneeId} = incident;
  const user = useUser();
  const update = useWrite(routes.updateIncident);
  const {run, isBusy} = useTask();
  return (
    <SheetButton
      pill
      label={assigneeId ? 'Reassign' : 'Assign'}
      look={assigneeId ? 'outline' : 'primary'}
      busy={isBusy}>
      {close => (
        <RecordSheet
          title="Assign to"
          route={routes.listIncidentAssignees}
          describe={assignee => ({
            title: assignee.name,
            detail: assignee.id === user?.id ? 'You' : inWords(assignee.role),
          })}
          onClose={close}
          onPick={assignee =>
            run(
              () => update({id, body: {version, assigneeId: assignee.id}}),
              `Assigned to ${assignee.name}`,
            )
          }
        />
      )}
    </SheetButton>
  );
}
