import type {ImportKind} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import type {ButtonProps} from '../common';

/** The button that starts an import, or false if the role may not import. */
export function useImportAction(kind?: ImportKind): ButtonProps | false {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    can('oversight:full') && {
      label: 'Import from a file',
      icon: 'file-import-outline',
      look: 'outline',
      onPress: () => stack.navigate('NewImport', {kind}),
    }
  );
}
