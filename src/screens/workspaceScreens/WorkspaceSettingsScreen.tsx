import {moduleNames} from '@hallkeep/contract';
import {Card, Facts, FormButton} from '../../components/common';
import {ScrollPage} from '../../components/pages';
import {WorkspaceArchiveCard} from '../../components/workspaces/WorkspaceArchiveCard';
import {useWorkspace} from '../../providers/workspaceContext';

export function WorkspaceSettingsScreen() {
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
        <FormButton
          label="Edit settings"
          look="outline"
          to={['WorkspaceForm']}
        />
      )}
      {workspace.can('settings:full') && <WorkspaceArchiveCard />}
    </ScrollPage>
  );
}
