import {ScrollView, View} from 'react-native';
import {inWords} from '@hallkeep/contract';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown under a field while this is its choice. */
  hint?: string;
}

export const optionsOf = <Value extends string>(values: readonly Value[]) =>
  values.map((value): Option<Value> => ({value, label: inWords(value)}));

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** An array lets several be chosen. */
  value: Value | Value[] | undefined;
  onPick(value: Value): void;
  /** Wraps onto more lines, where a list's chips scroll past the gutters. */
  wrap?: boolean;
}

export function Chips<Value>({
  label,
  options,
  value,
  onPick,
  wrap,
}: Props<Value>) {
  const isMultiple = Array.isArray(value);
  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={`flex-row gap-x-2 ${wrap ? 'flex-wrap' : 'px-4'}`}>
      {options.map(option => {
        const isOn = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            onPress={() => onPick(option.value)}
            className="min-h-11 max-w-full justify-center py-1">
            <View
              className={`rounded-full border px-4 py-1.5 ${isOn ? 'border-purple bg-purple' : 'border-edge bg-white'}`}>
              <Text size={14} weight="semibold" tone={isOn ? 'white' : 'ink'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <View className="-mx-4">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
    </View>
  );
}
