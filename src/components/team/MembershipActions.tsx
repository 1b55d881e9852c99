import {mayApprove, nextMembershipStatuses, routes} from '@hallkeep/contract';
import type {Membership, MembershipStatus} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, SheetButton} from '../common';
import {holderOf} from './MembershipCard';
import {MembershipSheet} from './MembershipSheet';

export function MembershipActions({membership}: {membership: Membership}) {
  const {id, version, email, role, needsApproval} = membership;
  const workspace = useWorkspace();
  const invite = useWrite(routes.invite);
  const update = useWrite(routes.updateMembership);
  const moveTo = (status: MembershipStatus) => () =>
    update({id, body: {version, status}});
  const next =
    needsApproval && !mayApprove(workspace)
      ? []
      : nextMembershipStatuses(membership);

  return (
    <>
      {membership.status === 'left' && (
        <ActionButton
          label="Invite again"
          done="Invitation sent"
          onPress={() => invite({body: {email, role}})}
        />
      )}
      {next.includes('active') && (
        <ActionButton
          label={needsApproval ? 'Approve' : 'Restore access'}
          onPress={moveTo('active')}
        />
      )}
      <SheetButton label="Change role" look="outline">
        {close => <MembershipSheet membership={membership} onClose={close} />}
      </SheetButton>
      {next.includes('suspended') && (
        <ActionButton
          label="Suspend"
          look="outline"
          onPress={moveTo('suspended')}
        />
      )}
      {next.includes('left') && (
        <ActionButton
          label="Remove"
          look="danger"
          confirm={{
            title: `Remove ${holderOf(membership)}?`,
            message: 'They lose access at once. What they did stays on record.',
          }}
          onPress={moveTo('left')}
        />
      )}
    </>
  );
}
