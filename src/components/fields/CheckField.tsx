import {View} from 'react-native';
import {useFormField} from '../../utils/forms/useFormField';
import {Icon, Text, Touchable} from '../common';
import type {FieldProps} from './FieldFrame';

export function CheckField({name, label, hint}: FieldProps) {
  const {value = false, error, setValue} = useFormField<boolean>(name);
  const note = error ?? hint;
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => setValue(!value)}
      className="min-h-11 flex-row items-center gap-3">
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={value ? 'purple' : 'muted'}
      />
      <View className="flex-1">
        <Text size={14} weight="semibold">
          {label}
        </Text>
        {!!note && (
          <Text size={12} tone={error ? 'red' : 'muted'}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
