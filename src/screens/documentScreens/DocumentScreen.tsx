import {countOf, getDocumentPermission, routes} from '@hallkeep/contract';
import {Notice, RowCard} from '../../components/common';
import {DocumentProgressCard} from '../../components/documents/DocumentProgressCard';
import {DraftActions} from '../../components/documents/DraftActions';
import {DraftSignersSection} from '../../components/documents/DraftSignersSection';
import {SentDocumentSections} from '../../components/documents/SentDocumentSections';
import {TrailEntryCard} from '../../components/documents/TrailEntryCard';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function DocumentScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {can} = useWorkspace();
  const reading = useRead(routes.getDocument, route.params);
  const isDraft = reading.data?.status === 'drafted';
  const canManage = !!reading.data && can(getDocumentPermission(reading.data));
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
        isDraft &&
        canManage &&
        (document => stack.navigate('DocumentTitle', {document}))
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
          {isDraft && canManage && (
            <>
              <DraftSignersSection
                document={document}
                refresh={reading.refresh}
              />
              <DraftActions document={document} />
            </>
          )}
          {isDraft && !canManage && (
            <Notice message="These minutes are a draft. The committee or a manager sends them for signing." />
          )}
          {!isDraft && <SentDocumentSections document={document} />}
        </>
      )}
    </RecordPage>
  );
}
