import {View} from 'react-native';
import {useFormField} from '../../utils/forms/useFormField';
import {OptionRow} from '../common';
import type {Option} from '../common';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';

/** A choice whose options are compared by their hints, so every hint is shown. */
export function RadioField<Value>({
  name,
  options,
  ...frame
}: FieldProps & {options: readonly Option<Value>[]}) {
  const {value, error, setValue} = useFormField<Value>(name);
  return (
    <FieldFrame {...frame} error={error}>
      <View role="radiogroup" aria-label={frame.label} className="gap-2">
        {options.map(option => (
          <OptionRow
            key={option.label}
            role="radio"
            label={option.label}
            hint={option.hint}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
