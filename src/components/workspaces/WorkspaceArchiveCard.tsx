import {getArchiveFileName, routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useDownload} from '../../store/queries';
import {ActionButton, Card, Text} from '../common';

export function WorkspaceArchiveCard() {
  const {today} = useWorkspace();
  const download = useDownload(routes.exportWorkspace);
  return (
    <Card>
      <Text role="heading" size={18} weight="bold">
        Your data
      </Text>
      <Text size={14} tone="muted">
        One zip file with every record, photo and document of this workspace. It
        holds personal details, so keep it somewhere safe.
      </Text>
      <ActionButton
        look="outline"
        icon="tray-arrow-down"
        label="Download everything"
        onPress={() => download({}, getArchiveFileName(today))}
      />
    </Card>
  );
}
