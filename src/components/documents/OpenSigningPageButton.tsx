import {Linking} from 'react-native';
import {routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton} from '../common';

interface Props {
  documentId: string;
  label: string;
}

/** Opens the signed-in user's own signing page in the browser. */
export function OpenSigningPageButton({documentId, label}: Props) {
  const workspaceId = useWorkspace().id;
  const createLink = useWrite(routes.createOwnSigningLink);
  async function openSigningPage() {
    const {url} = await createLink({body: {workspaceId, documentId}});
    await Linking.openURL(url);
  }
  return (
    <ActionButton label={label} icon="open-in-new" onPress={openSigningPage} />
  );
}
