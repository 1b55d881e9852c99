import {documentStatuses, routes} from '@hallkeep/contract';
import {DocumentCard} from '../../components/documents/DocumentCard';
import {ListPage} from '../../components/pages';
import {documentStatusPills} from '../../constants/documents';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';

const filters = [
  {label: 'All'},
  {label: 'Out for signing', query: {outForSigning: true}},
  ...documentStatuses.map(status => ({
    label: documentStatusPills[status].label,
    query: {status},
  })),
];

export function DocumentListScreen({
  route,
}: ScreenProps<{outForSigning: true} | undefined>) {
  const stack = useStack();
  return (
    <ListPage
      title="Documents"
      route={routes.listDocuments}
      searchHint="Title"
      filters={filters}
      startOn={route.params}
      Card={DocumentCard}
      add={{
        label: 'New document',
        onPress: () => stack.navigate('NewDocument'),
      }}
      empty={{
        icon: 'file-sign',
        title: 'No documents yet',
        message:
          'Send a PDF for signature. Signers need only an e-mail address.',
      }}
    />
  );
}
