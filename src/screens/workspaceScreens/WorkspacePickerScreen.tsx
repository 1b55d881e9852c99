import {routes} from '@hallkeep/contract';
import {MenuRow} from '../../components/common';
import {ListPage} from '../../components/pages';
import {WorkspaceCard} from '../../components/workspaces/WorkspaceCard';
import {useStack} from '../../navigator/navigation';

export function WorkspacePickerScreen() {
  const stack = useStack();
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
        <MenuRow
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
