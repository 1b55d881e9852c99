import {useState} from 'react';
import type {TextInputProps} from 'react-native';
import {Input, Text} from '../common';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';

interface Props extends Omit<FieldProps, 'name'>, TextInputProps {
  error?: string;
  prefix?: string;
  /** Called on leaving the field with something in it. */
  onLeave(): void;
}

/** The look of any field that is typed into. */
export function TypedField({
  label,
  hint,
  error,
  prefix,
  onLeave,
  ...input
}: Props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox error={error} isFocused={isFocused}>
        {!!prefix && <Text className="-mr-2 pl-3">{prefix}</Text>}
        <Input
          aria-label={label}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={input.multiline ? 'min-h-28' : ''}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            if (input.value) {
              onLeave();
            }
          }}
          {...input}
        />
      </FieldBox>
    </FieldFrame>
  );
}
