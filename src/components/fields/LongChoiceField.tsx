import type {Reading} from '../../store/queries';
import {useFormField} from '../../utils/forms/useFormField';
import type {Choice} from './ChoiceSheet';
import {LocalChoiceSheet} from './LocalChoiceSheet';
import {PickedField} from './PickedField';
import type {PickedFieldProps} from './PickedField';

/** One of a long list that is searched on the device, such as the currencies. */
export function LongChoiceField({
  name,
  choices,
  ...field
}: PickedFieldProps & {choices: Partial<Reading<Choice[]>>}) {
  const {value, error, setValue} = useFormField<string>(name);
  return (
    <PickedField
      {...field}
      icon="chevron-down"
      text={choices.data?.find(({id}) => id === value)?.title ?? value}
      error={error}
      onClear={() => setValue(null)}>
      {close => (
        <LocalChoiceSheet
          title={field.label}
          choices={choices}
          onPick={setValue}
          onClose={close}
        />
      )}
    </PickedField>
  );
}
