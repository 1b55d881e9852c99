import {routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {SheetButton} from '../common';
import {ListSection} from '../pages';
import {AssignMembersSheet} from './AssignMembersSheet';
import {FeeMemberCard} from './FeeMemberCard';

const MEMBER_LIMIT = 5;

export function FeeMembersSection({
  feeScheduleId: id,
}: {
  feeScheduleId: string;
}) {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListSection
      title="Members"
      route={routes.listFeeMembers}
      input={{id, query: {assigned: true, limit: MEMBER_LIMIT}}}
      Card={FeeMemberCard}
      empty="Nobody pays this fee yet."
      onSeeAll={() => stack.navigate('FeeMemberList', {id})}
      action={
        can('billing:full') && (
          <SheetButton look="link" label="Assign">
            {close => <AssignMembersSheet feeScheduleId={id} onClose={close} />}
          </SheetButton>
        )
      }
    />
  );
}
