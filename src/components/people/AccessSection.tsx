import {inWords, rolesManagedBy} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {membershipPills} from '../../constants/memberships';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, Section} from '../common';

/** Whether a person can sign in, and the way to invite them. */
export function AccessSection({person}: {person: Person}) {
  const stack = useStack();
  const {membershipId: id, membershipStatus, role} = person;
  const mayManage = rolesManagedBy(useWorkspace()).includes(role ?? 'member');
  const open = () =>
    id
      ? stack.navigate('Membership', {id})
      : stack.navigate('Invite', {person});
  return (
    <Section title="App access">
      <RowCard
        icon="cellphone-key"
        title={role ? inWords(role) : 'No account'}
        details={[!id && mayManage && 'Invite them to see their own records']}
        status={
          membershipStatus ? membershipPills[membershipStatus] : undefined
        }
        onPress={mayManage ? open : undefined}
      />
    </Section>
  );
}
