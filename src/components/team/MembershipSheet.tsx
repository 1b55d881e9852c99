import {personNouns} from '@hallkeep/contract';
import type {Membership} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {RecordField, personSource} from '../fields';
import {RoleSheet} from './RoleSheet';

export function MembershipSheet({
  membership,
  onClose,
}: {
  membership: Membership;
  onClose(): void;
}) {
  const {module} = useWorkspace();
  return (
    <RoleSheet
      membership={membership}
      subtitle={membership.email}
      onClose={onClose}>
      <RecordField
        optional
        name="personId"
        label={`Linked ${personNouns[module]}`}
        hint="Whose records this account counts as its own."
        source={personSource}
        initialTitle={membership.personName}
      />
    </RoleSheet>
  );
}
