import {moduleNames} from '@hallkeep/contract';
import {Button, Card, Facts} from '../../components/common';
import {ScrollPage} from '../../components/pages';
import {WorkspaceArchiveCard} from '../../components/workspaces/WorkspaceArchiveCard';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function WorkspaceSettingsScreen() {
  const stack = useStack();
  const workspace = useWorkspace();
  return (
    <ScrollPage title="Settings">
      <Card>
        <Facts
          of={{
            Name: workspace.name,
            Module: moduleNames[workspace.module],
            Currency: workspace.currency,
            'Time zone': workspace.timeZone.replaceAll('_', ' '),
            Address: workspace.address,
            'How to pay': workspace.paymentInstructions,
          }}
        />
      </Card>
      {workspace.can('settings:full') && (
        <Button
          label="Edit settings"
          look="outline"
          onPress={() => stack.navigate('WorkspaceForm')}
        />
      )}
      {workspace.can('settings:full') && <WorkspaceArchiveCard />}
    </ScrollPage>
  );
}
