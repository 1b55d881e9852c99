import {View} from 'react-native';
import {mayApprove, rolesManagedBy} from '@hallkeep/contract';
import type {Role} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useFormField} from '../../utils/forms/useFormField';
import {Card, CheckRow} from '../common';
import {RoleField} from '../team/RoleField';

/** Holds the role to invite a new person as, or null for no invitation. */
export function InviteAsField() {
  const workspace = useWorkspace();
  const {value: role, setValue} = useFormField<Role>('inviteAs');
  return (
    <Card className="">
      <CheckRow
        title="Invite them to the app"
        detail={
          mayApprove(workspace)
            ? 'They sign in with their e-mail address.'
            : 'They get access once they are approved.'
        }
        checked={role !== undefined}
        onToggle={() => setValue(role ? null : 'member')}
      />
      {role !== undefined && rolesManagedBy(workspace).length > 1 && (
        <View className="px-4 pb-4">
          <RoleField name="inviteAs" />
        </View>
      )}
    </Card>
  );
}
