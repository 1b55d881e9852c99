import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from '../common';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

type Props = PropsWithChildren<Omit<FieldProps, 'name'> & {error?: string}>;

export function FieldFrame({label, hint, error, children}: Props) {
  const note = error ?? hint;
  return (
    <View className="gap-1">
      <Text size={14} weight="semibold">
        {label}
      </Text>
      {children}
      {!!note && (
        <Text
          role={error ? 'alert' : undefined}
          size={12}
          tone={error ? 'red' : 'muted'}>
          {note}
        </Text>
      )}
    </View>
  );
}
