import {TextInput, View} from 'react-native';
import {CODE_LENGTH} from '@hallkeep/contract';
import {useFormField} from '../../utils/forms/useFormField';
import {Text} from '../common';

interface Props {
  name: string;
  /** Whether the last digit submits the form. */
  autoSubmit?: boolean;
}

/** Six boxes over one hidden input, so that typing, pasting and autofill all work. */
export function CodeField({name, autoSubmit = true}: Props) {
  const {value = '', error, setValue, submit} = useFormField<string>(name);

  async function enter(typed: string) {
    const code = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    await setValue(code);
    if (autoSubmit && code.length === CODE_LENGTH && code !== value) {
      await submit();
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row justify-center gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => {
          const border =
            index === value.length ? 'border-purple' : 'border-edge';
          return (
            <View
              key={index}
              aria-hidden
              className={`h-12 w-12 shrink items-center justify-center rounded-input border bg-well ${error ? 'border-red' : border}`}>
              <Text size={20} weight="bold">
                {value[index]}
              </Text>
            </View>
          );
        })}
        <TextInput
          autoFocus
          caretHidden
          aria-label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={enter}
          // iOS sends no touches to a view that is wholly transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      {!!error && (
        <Text role="alert" size={14} tone="red" className="text-center">
          {error}
        </Text>
      )}
    </View>
  );
}
