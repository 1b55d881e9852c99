import {inWords, rolesManagedBy} from '@hallkeep/contract';
import {rolePurposes} from '../../constants/memberships';
import {useWorkspace} from '../../providers/workspaceContext';
import {RadioField} from '../fields';

export function RoleField({name = 'role'}: {name?: string}) {
  const options = rolesManagedBy(useWorkspace()).map(role => ({
    value: role,
    label: inWords(role),
    hint: rolePurposes[role],
  }));
  return <RadioField name={name} label="Role" options={options} />;
}
