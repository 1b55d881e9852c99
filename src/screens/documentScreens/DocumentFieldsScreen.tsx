import {useEffect} from 'react';
import {routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {FieldEditor} from '../../components/documents/FieldEditor';
import {FormPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useEdit} from '../../store/queries';

const schema = routes.updateDocument.body.pick(['fields']);

export function DocumentFieldsScreen({
  route,
}: ScreenProps<{document: DocumentDetail}>) {
  const {document} = route.params;
  const stack = useStack();
  // From iOS 26, a drag to the right anywhere on the screen would navigate back.
  useEffect(() => stack.setOptions({gestureEnabled: false}), [stack]);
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
