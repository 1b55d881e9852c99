import type {Incident} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import {incidentPills} from './incidentPills';

export function UnitIncidentCard({item}: {item: Incident}) {
  const stack = useStack();
  const {instant} = useWorkspace();
  return (
    <RowCard
      icon="alert-circle"
      title={item.title}
      details={[`#${item.number}`, instant(item.createdAt)]}
      status={incidentPills[item.status]}
      onPress={() => stack.navigate('Incident', {id: item.id})}
    />
  );
}
