import {routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {FieldEditor} from '../../components/documents/FieldEditor';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useEdit} from '../../store/queries';

const schema = routes.updateDocument.body.pick(['fields']);

export function DocumentFieldsScreen({
  route,
}: ScreenProps<{document: DocumentDetail}>) {
  const {document} = route.params;
  return (
    <FormPage
      title="Place fields"
      submitLabel="Save fields"
      // A scroll view would take over the drag of a field.
      scrollEnabled={false}
      schema={schema}
      initial={document}
      onSubmit={useEdit(routes.updateDocument, document)}
      done="Fields saved">
      <FieldEditor document={document} />
    </FormPage>
  );
}
