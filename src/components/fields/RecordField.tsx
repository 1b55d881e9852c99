import {useState} from 'react';
import type {ItemOf, ListRoute} from '../../store/queries';
import {useFormField} from '../../utils/forms/useFormField';
import {PickedField} from './PickedField';
import type {PickedFieldProps} from './PickedField';
import {RecordSheet} from './RecordSheet';
import type {RecordSource} from './RecordSheet';

interface Props<R extends ListRoute> extends PickedFieldProps {
  source: RecordSource<R>;
  /** The name of the record that the form starts with. */
  initialTitle?: string | null;
  onPick?(item: ItemOf<R>): void;
}

/** Holds the id of a related record. */
export function RecordField<R extends ListRoute>({
  name,
  source,
  initialTitle,
  onPick,
  ...field
}: Props<R>) {
  const {value, error, setValue} = useFormField<string>(name);
  const [title, setTitle] = useState(initialTitle);
  return (
    <PickedField
      {...field}
      icon="chevron-down"
      text={value && title}
      error={error}
      onClear={() => setValue(null)}>
      {close => (
        <RecordSheet
          {...source}
          title={field.label}
          onClose={close}
          onPick={item => {
            setTitle(source.describe(item).title);
            setValue(source.idOf?.(item) ?? item.id);
            onPick?.(item);
          }}
        />
      )}
    </PickedField>
  );
}
