import {useState} from 'react';
import {View} from 'react-native';
import {Button, Sheet} from '../../src/components/common';
import type {DatePickerProps} from '../../src/device/Device';

export function DatePicker({
  mode,
  value,
  min,
  max,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [picked, setPicked] = useState<string | undefined>(value);
  return (
    <Sheet title={`Pick a ${mode}`} onClose={onCancel}>
      <View className="gap-3 p-4">
        <input
          required
          aria-label="Picked value"
          type={mode}
          defaultValue={value}
          min={min}
          max={max}
          onChange={({target}) =>
            setPicked(target.validity.valid ? target.value : undefined)
          }
          className="rounded-input border border-edge bg-well p-3 font-figures"
        />
        <Button
          label="Done"
          disabled={!picked}
          onPress={() => onPick(picked!)}
        />
      </View>
    </Sheet>
  );
}
