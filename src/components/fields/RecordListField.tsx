import {View} from 'react-native';
import {useField} from 'formik';
import {formatNameList} from '@hallkeep/contract';
import type {ListRoute} from '../../store/queries';
import {useFormField} from '../../utils/forms/useFormField';
import {Button, Sheet} from '../common';
import {nothingYet} from './ChoiceSheet';
import type {Choice} from './ChoiceSheet';
import {PickedField} from './PickedField';
import type {PickedFieldProps} from './PickedField';
import type {RecordSource} from './RecordSheet';
import {SelectionList} from './SelectionList';

interface Props<R extends ListRoute> extends PickedFieldProps {
  source: RecordSource<R>;
  /** The records whose ids the form starts with. */
  initialSelection?: Choice[];
}

/** Holds the ids of many related records. */
export function RecordListField<R extends ListRoute>({
  name,
  source,
  initialSelection = [],
  ...field
}: Props<R>) {
  const {error, setValue} = useFormField<string[]>(name);
  // Stored in the form so that titles survive an unmount. The schema strips this key.
  const [{value: selection = initialSelection}, , {setValue: setSelection}] =
    useField<Choice[] | undefined>(`${name}Selection`);

  function updateSelection(nextSelection: Choice[]) {
    setSelection(nextSelection, false);
    setValue(nextSelection.map(({id}) => id));
  }

  return (
    <PickedField
      {...field}
      icon="chevron-down"
      text={formatNameList(selection.map(({title}) => title))}
      error={error}
      onClear={() => updateSelection([])}>
      {close => (
        <Sheet tall title={field.label} onClose={close}>
          <SelectionList
            source={source}
            empty={nothingYet}
            selection={selection}
            onChange={updateSelection}
          />
          <View className="p-4 pt-2">
            <Button label="Done" onPress={close} />
          </View>
        </Sheet>
      )}
    </PickedField>
  );
}
