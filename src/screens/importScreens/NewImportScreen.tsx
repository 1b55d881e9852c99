import {useState} from 'react';
import {
  getImportKindLabel,
  importKindsByModule,
  routes,
} from '@hallkeep/contract';
import type {ImportKind} from '@hallkeep/contract';
import {Card, Chips, Text} from '../../components/common';
import {FieldFrame} from '../../components/fields';
import {ImportCard} from '../../components/imports/ImportCard';
import {ImportFilePicker} from '../../components/imports/ImportFilePicker';
import {ListSection, ScrollPage} from '../../components/pages';
import {importKindDisplays} from '../../constants/imports';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function NewImportScreen({
  route,
}: ScreenProps<{kind?: ImportKind} | undefined>) {
  const stack = useStack();
  const {module} = useWorkspace();
  const kinds = importKindsByModule[module];
  const [kind, setKind] = useState(route.params?.kind ?? kinds[0]!);
  return (
    <ScrollPage title="Import">
      <Card>
        <FieldFrame label="What is in the file?">
          <Chips
            wrap
            label="Kind of file"
            options={kinds.map(value => ({
              value,
              label: getImportKindLabel(value, module),
            }))}
            value={kind}
            onPick={setKind}
          />
        </FieldFrame>
        <Text size={14} tone="muted">
          {importKindDisplays[kind].fileHint}
        </Text>
        <ImportFilePicker kind={kind} />
      </Card>
      <ListSection
        title="Recent files"
        route={routes.listImports}
        input={{query: {limit: 5}}}
        Card={ImportCard}
        empty="None yet. You see a preview before anything is saved."
        onSeeAll={() => stack.navigate('ImportList')}
      />
    </ScrollPage>
  );
}
