import {View} from 'react-native';
import {pathOf, routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {StoredPdf} from '../../components/documents/StoredPdf';
import {Page} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function DocumentPreviewScreen({
  route,
}: ScreenProps<{document: DocumentDetail}>) {
  const {document} = route.params;
  const url =
    document.status === 'completed'
      ? pathOf(routes.downloadCompletedDocument, document)
      : document.fileUrl;
  return (
    <Page title={document.title}>
      <View className="flex-1 bg-edge">
        <StoredPdf url={url} />
      </View>
    </Page>
  );
}
