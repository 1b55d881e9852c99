import {
  getImportKindLabel,
  importKindsByModule,
  routes,
} from '@hallkeep/contract';
import {ImportCard} from '../../components/imports/ImportCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function ImportListScreen() {
  const stack = useStack();
  const {module} = useWorkspace();
  return (
    <ListPage
      title="Imports"
      route={routes.listImports}
      searchHint="File name"
      filters={[
        {label: 'All'},
        ...importKindsByModule[module].map(kind => ({
          label: getImportKindLabel(kind, module),
          query: {kind},
        })),
      ]}
      Card={ImportCard}
      add={{label: 'Import a file', onPress: () => stack.popTo('NewImport')}}
      empty={{
        icon: 'file-import',
        title: 'No imports yet',
        message: 'Bring your records in from Excel or CSV.',
      }}
    />
  );
}
