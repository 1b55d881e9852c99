import {personNouns, routes} from '@hallkeep/contract';
import type {Membership} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useEdit} from '../../store/queries';
import {RecordField, personSource} from '../fields';
import {FormSheet} from '../pages';
import {RoleField} from './RoleField';

export function MembershipSheet({
  membership,
  onClose,
}: {
  membership: Membership;
  onClose(): void;
}) {
  const {module} = useWorkspace();
  const save = useEdit(routes.updateMembership, membership);
  return (
    <FormSheet
      title="Change role"
      subtitle={membership.email}
      submitLabel="Save"
      schema={routes.updateMembership.body}
      initial={membership}
      onSubmit={save}
      onClose={onClose}>
      <RoleField />
      <RecordField
        optional
        name="personId"
        label={`Linked ${personNouns[module]}`}
        hint="Whose records this account counts as its own."
        source={personSource}
        initialTitle={membership.personName}
      />
    </FormSheet>
  );
}
