import type {Reading} from '../../store/queries';
import {useFormField} from '../../utils/forms/useFormField';
import {useSearch} from '../pages/useSearch';
import {ChoiceSheet} from './ChoiceSheet';
import type {Choice} from './ChoiceSheet';
import {PickedField} from './PickedField';
import type {PickedFieldProps} from './PickedField';

/** One of a long list that is searched on the device, such as the currencies. */
export function LongChoiceField({
  name,
  choices,
  ...field
}: PickedFieldProps & {choices: Partial<Reading<Choice[]>>}) {
  const {value, error, setValue} = useFormField<string>(name);
  const {q = '', ...search} = useSearch();
  const found = choices.data?.filter(({title, detail}) =>
    `${title} ${detail ?? ''}`.toLowerCase().includes(q.toLowerCase()),
  );
  return (
    <PickedField
      {...field}
      icon="chevron-down"
      text={choices.data?.find(({id}) => id === value)?.title ?? value}
      error={error}
      onClear={() => setValue(null)}>
      {close => (
        <ChoiceSheet
          title={field.label}
          search={search}
          listing={{refresh: async () => {}, ...choices, data: found}}
          onPick={setValue}
          onClose={close}
        />
      )}
    </PickedField>
  );
}
