import {useFormField} from '../../utils/forms/useFormField';
import {Chips} from '../common';
import type {Option} from '../common';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';

const toggled = <Value,>(chosen: Value[], value: Value) =>
  chosen.includes(value)
    ? chosen.filter(each => each !== value)
    : [...chosen, value];

/** A few choices as chips. Where the form holds an array, several can be chosen. */
export function ChoiceField<Value>({
  name,
  options,
  ...frame
}: FieldProps & {options: readonly Option<Value>[]}) {
  const {value, error, setValue} = useFormField<Value | Value[]>(name);
  return (
    <FieldFrame
      hint={options.find(each => each.value === value)?.hint}
      {...frame}
      error={error}>
      <Chips<Value>
        wrap
        label={frame.label}
        options={options}
        value={value}
        onPick={picked =>
          setValue(Array.isArray(value) ? toggled(value, picked) : picked)
        }
      />
    </FieldFrame>
  );
}
