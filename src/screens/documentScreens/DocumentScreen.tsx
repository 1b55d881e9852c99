import {countOf, routes} from '@hallkeep/contract';
import {RowCard} from '../../components/common';
import {DocumentProgressCard} from '../../components/documents/DocumentProgressCard';
import {DraftActions} from '../../components/documents/DraftActions';
import {DraftSignersSection} from '../../components/documents/DraftSignersSection';
import {SentDocumentSections} from '../../components/documents/SentDocumentSections';
import {TrailEntryCard} from '../../components/documents/TrailEntryCard';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useRead} from '../../store/queries';

export function DocumentScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const reading = useRead(routes.getDocument, route.params);
  const isDraft = reading.data?.status === 'drafted';
  return (
    <RecordPage
      title="Document"
      reading={reading}
      sections={
        <ListSection
          title="Audit trail"
          route={routes.listDocumentTrail}
          input={route.params}
          Card={TrailEntryCard}
          empty="Nothing has happened yet."
          onSeeAll={() => stack.navigate('DocumentTrail', route.params)}
        />
      }
      onEdit={
        isDraft && (document => stack.navigate('DocumentTitle', {document}))
      }>
      {document => (
        <>
          <DocumentProgressCard document={document} />
          <RowCard
            icon="file-pdf-box"
            title="View PDF"
            details={[
              document.fileName,
              countOf(document.pageAspectRatios.length, 'page'),
            ]}
            onPress={() => stack.navigate('DocumentPreview', {document})}
          />
          {isDraft ? (
            <>
              <DraftSignersSection
                document={document}
                refresh={reading.refresh}
              />
              <DraftActions document={document} />
            </>
          ) : (
            <SentDocumentSections document={document} />
          )}
        </>
      )}
    </RecordPage>
  );
}
