import {useFormField} from '../../utils/forms/useFormField';
import {DateInput} from './DateInput';
import type {DateLimits} from './DateInput';
import type {PickedFieldProps} from './PickedField';

type Props = PickedFieldProps & DateLimits & {mode?: 'date' | 'time'};

/** Holds a `YYYY-MM-DD` day, or in `time` mode an `HH:mm` time. */
export function DateField({name, mode = 'date', ...props}: Props) {
  const {value, error, setValue} = useFormField<string>(name);
  return (
    <DateInput
      {...props}
      mode={mode}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
}
