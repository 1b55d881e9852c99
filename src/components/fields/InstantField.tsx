import {View} from 'react-native';
import {dayIn, instantAt, timeIn} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useFormField} from '../../utils/forms/useFormField';
import {DateInput} from './DateInput';
import type {DateLimits} from './DateInput';
import type {PickedFieldProps} from './PickedField';

/** Holds an instant, picked as a day and a time in the workspace's zone. */
export function InstantField({name, ...props}: PickedFieldProps & DateLimits) {
  const {zone, today} = useWorkspace();
  const {value, error, setValue} = useFormField<string>(name);
  const day = value && dayIn(value, zone);
  const time = value && timeIn(value, zone);
  return (
    <View role="group" aria-label={props.label} className="flex-row gap-2">
      <View className="flex-1">
        <DateInput
          {...props}
          mode="date"
          value={day}
          error={error}
          onChange={picked =>
            setValue(picked && instantAt(picked, time ?? '09:00', zone))
          }
        />
      </View>
      <View className="w-28">
        <DateInput
          label="Time"
          mode="time"
          value={time}
          onChange={picked =>
            setValue(picked && instantAt(day ?? today, picked, zone))
          }
        />
      </View>
    </View>
  );
}
