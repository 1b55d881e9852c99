import {useDevice} from '../../providers/deviceContext';
import {useWorkspace} from '../../providers/workspaceContext';
import {PickedField} from './PickedField';
import type {PickedFieldProps} from './PickedField';

export interface DateLimits {
  min?: string;
  max?: string;
}

interface Props extends Omit<PickedFieldProps, 'name'>, DateLimits {
  mode: 'date' | 'time';
  value?: string;
  error?: string;
  onChange(value: string | null): void;
}

/** A day or a time of day from the device's picker, outside any form. */
export function DateInput({mode, value, min, max, onChange, ...field}: Props) {
  const {DatePicker} = useDevice();
  const {today, day} = useWorkspace();
  const isDay = mode === 'date';
  const named = value && isDay ? day(value) : value;
  return (
    <PickedField
      {...field}
      icon={isDay ? 'calendar-outline' : 'clock-outline'}
      text={value === today ? `Today, ${named}` : named}
      onClear={() => onChange(null)}>
      {close => (
        <DatePicker
          mode={mode}
          value={value ?? (isDay ? today : '09:00')}
          min={min}
          max={max}
          onCancel={close}
          onPick={picked => {
            close();
            onChange(picked);
          }}
        />
      )}
    </PickedField>
  );
}
