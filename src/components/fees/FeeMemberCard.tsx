import {routes} from '@hallkeep/contract';
import type {FeeMember} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, Avatar, RowCard} from '../common';

export function FeeMemberCard({item}: {item: FeeMember}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const setAssignments = useWrite(routes.setFeeAssignments);
  const unassignMember = () =>
    setAssignments({
      id: item.feeScheduleId,
      body: {personIds: [item.id], assigned: false},
    });
  return (
    <RowCard
      leading={<Avatar name={item.name} />}
      title={item.name}
      onPress={() => stack.navigate('Person', {id: item.id})}
      trailing={
        can('billing:full') && (
          <ActionButton
            look="link"
            label="Remove"
            done={`${item.name} no longer pays this fee`}
            onPress={unassignMember}
          />
        )
      }
    />
  );
}
