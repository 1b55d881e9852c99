import {routes} from '@hallkeep/contract';
import {Button, Notice} from '../../components/common';
import {ListPage} from '../../components/pages';
import {WorkspaceCard} from '../../components/workspaces/WorkspaceCard';
import {useStack} from '../../navigator/navigation';
import {useUser} from '../../store/hooks';

export function WorkspacePickerScreen() {
  const stack = useStack();
  const user = useUser();
  return (
    <ListPage
      title="Workspaces"
      route={routes.listWorkspaces}
      searchHint="Workspace name"
      Card={WorkspaceCard}
      add={{
        label: 'Create workspace',
        onPress: () => stack.navigate('CreateWorkspace'),
      }}
      summary={
        !user?.displayName && (
          <Notice
            icon="account-edit"
            message="Others see you by your e-mail address."
            action={{
              label: 'Add name',
              onPress: () => stack.navigate('Profile'),
            }}
          />
        )
      }
      footer={
        <Button
          look="outline"
          icon="key-variant"
          label="Join with a code"
          onPress={() => stack.navigate('JoinWorkspace')}
        />
      }
      empty={{
        icon: 'domain',
        title: 'No workspaces yet',
        message:
          'Create one for your shop, building or association. Invitations to your address appear here too.',
      }}
    />
  );
}
