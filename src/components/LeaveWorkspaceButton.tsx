import {routes} from '@hallkeep/contract';
import {useWorkspace} from '../providers/workspaceContext';
import {useAppDispatch} from '../store/hooks';
import {useWrite} from '../store/queries';
import {accessChanged} from '../store/slices/sessionSlice';
import {ActionButton} from './common';

export function LeaveWorkspaceButton() {
  const dispatch = useAppDispatch();
  const {name} = useWorkspace();
  const leave = useWrite(routes.leaveWorkspace);
  return (
    <ActionButton
      label="Leave this workspace"
      look="link"
      confirm={{
        title: `Leave ${name}?`,
        message: 'You will need a new invitation to come back.',
      }}
      onPress={async () => {
        await leave({});
        dispatch(accessChanged(null));
      }}
    />
  );
}
