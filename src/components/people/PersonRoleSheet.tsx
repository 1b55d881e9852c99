import {routes} from '@hallkeep/contract';
import type {Membership} from '@hallkeep/contract';
import {useEdit} from '../../store/queries';
import {FormSheet} from '../pages';
import {RoleField} from '../team/RoleField';

interface Props {
  personName: string;
  membership: Pick<Membership, 'id' | 'version' | 'role'>;
  onClose(): void;
}

export function PersonRoleSheet({personName, membership, onClose}: Props) {
  const saveRole = useEdit(routes.updateMembership, membership);
  return (
    <FormSheet
      title="Change role"
      subtitle={personName}
      submitLabel="Save"
      schema={routes.updateMembership.body.pick(['role'])}
      initial={membership}
      onSubmit={saveRole}
      onClose={onClose}>
      <RoleField />
    </FormSheet>
  );
}
