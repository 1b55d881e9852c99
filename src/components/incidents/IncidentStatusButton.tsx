import type {ComponentProps} from 'react';
import {routes} from '@hallkeep/contract';
import type {IncidentStatus, Incident} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton} from '../common';

interface Props extends Omit<ComponentProps<typeof ActionButton>, 'onPress'> {
  incident: Incident;
  nextStatus: IncidentStatus;
}

export function IncidentStatusButton({incident, nextStatus, ...button}: Props) {
  const changeStatus = useWrite(routes.changeIncidentStatus, {
    keyByContent: true,
  });
  const body = {status: nextStatus, from: incident.status};
  return (
    <ActionButton
      pill
      {...button}
      onPress={() => changeStatus({id: incident.id, body})}
    />
  );
}
