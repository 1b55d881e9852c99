import {routes} from '@hallkeep/contract';
import {TrailEntryCard} from '../../components/documents/TrailEntryCard';
import {ListExportButton, Page, PagedList} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useList} from '../../store/queries';

export function DocumentTrailScreen({route}: ScreenProps<{id: string}>) {
  const listing = useList(routes.listDocumentTrail, route.params);
  return (
    <Page
      title="Audit trail"
      reading={listing}
      actions={
        <ListExportButton
          route={routes.listDocumentTrail}
          input={route.params}
        />
      }>
      <PagedList
        listing={listing}
        Card={TrailEntryCard}
        empty={{
          icon: 'history',
          title: 'Nothing has happened yet',
          message: 'Every send, view and signature is listed here.',
        }}
      />
    </Page>
  );
}
