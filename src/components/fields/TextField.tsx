import type {TextInputProps} from 'react-native';
import {useFormField} from '../../utils/forms/useFormField';
import type {FieldProps} from './FieldFrame';
import {TypedField} from './TypedField';

const keypads = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, TextInputProps {
  kind?: keyof typeof keypads;
}

export function TextField({name, kind = 'text', ...input}: Props) {
  const {value = '', error, setValue, markTouched} = useFormField<string>(name);
  return (
    <TypedField
      {...keypads[kind]}
      {...input}
      value={value}
      error={error}
      onChangeText={text => setValue(text)}
      onLeave={markTouched}
    />
  );
}
