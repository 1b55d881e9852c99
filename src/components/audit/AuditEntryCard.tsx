import {
  describeEntry,
  formatNameList,
  listChangedLabels,
} from '@hallkeep/contract';
import type {AuditEntry} from '@hallkeep/contract';
import type {Tone} from '../../constants/theme';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {IconName} from '../common';

const marks: Record<string, {icon: IconName; tone: Tone}> = {
  create: {icon: 'plus', tone: 'green'},
  update: {icon: 'pencil', tone: 'blue'},
  delete: {icon: 'delete-outline', tone: 'yellow'},
  denied: {icon: 'cancel', tone: 'red'},
};

export function AuditEntryCard({item}: {item: AuditEntry}) {
  const stack = useStack();
  const workspace = useWorkspace();
  return (
    <RowCard
      icon="history"
      {...marks[item.action]}
      title={describeEntry(item, workspace)}
      details={[
        workspace.instant(item.at),
        item.action === 'update' && formatNameList(listChangedLabels(item)),
      ]}
      onPress={() => stack.navigate('AuditEntry', {entry: item})}
    />
  );
}
