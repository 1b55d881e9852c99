import {routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useEdit} from '../../store/queries';

export function DocumentTitleScreen({
  route,
}: ScreenProps<{document: DocumentDetail}>) {
  const {document} = route.params;
  return (
    <FormPage
      title="Rename document"
      schema={routes.createDocument.body}
      initial={document}
      onSubmit={useEdit(routes.updateDocument, document)}
      done="Title saved">
      <Card>
        <TextField name="title" label="Title" autoFocus />
      </Card>
    </FormPage>
  );
}
