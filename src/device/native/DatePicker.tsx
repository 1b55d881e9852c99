import {endOfDay} from 'date-fns/endOfDay';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {palette} from '@hallkeep/contract';
import type {DatePickerProps} from '../Device';

const VALUE_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

// No zone changed its offset on this day, so every local time exists on it.
const TIME_REFERENCE_DAY = '2025-01-15';

// iOS confirms the initial date if the user changes nothing, even out of range.
function clampDay(day: string, min?: string, max?: string) {
  if (min && day < min) {
    return min;
  }
  return max && day > max ? max : day;
}

/** Converts to and from `Date` in the phone's zone, so the zone cancels out. */
export function DatePicker(props: DatePickerProps) {
  const {mode, value, min, max, onPick, onCancel} = props;
  const selection =
    mode === 'time'
      ? {date: parseISO(`${TIME_REFERENCE_DAY}T${value}`)}
      : {
          date: parseISO(clampDay(value, min, max)),
          minimumDate: min ? parseISO(min) : undefined,
          maximumDate: max ? endOfDay(parseISO(max)) : undefined,
        };
  return (
    <DateTimePickerModal
      {...selection}
      isVisible
      is24Hour
      mode={mode}
      isDarkModeEnabled={false}
      buttonTextColorIOS={palette.purple}
      onConfirm={date => onPick(format(date, VALUE_PATTERNS[mode]))}
      onCancel={onCancel}
    />
  );
}
