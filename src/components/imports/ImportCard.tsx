import {getImportKindLabel} from '@hallkeep/contract';
import type {ImportSummary} from '@hallkeep/contract';
import {importKindDisplays} from '../../constants/imports';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {Status} from '../common';

const statusPills: Record<ImportSummary['status'], Status> = {
  preview: {label: 'Preview', tone: 'blue'},
  committed: {label: 'Imported', tone: 'green'},
};

export function ImportRow({
  item,
  onPress,
}: {
  item: ImportSummary;
  onPress?(): void;
}) {
  const {module, instant} = useWorkspace();
  return (
    <RowCard
      icon={importKindDisplays[item.kind].icon}
      title={getImportKindLabel(item.kind, module)}
      details={[item.name, instant(item.createdAt)]}
      status={statusPills[item.status]}
      onPress={onPress}
    />
  );
}

export function ImportCard({item}: {item: ImportSummary}) {
  const stack = useStack();
  return (
    <ImportRow
      item={item}
      onPress={() => stack.navigate('Import', {id: item.id})}
    />
  );
}
