import {View} from 'react-native';
import type {ReportRange} from '@hallkeep/contract';
import {Chips, TwoColumns} from '../common';
import {DateInput} from '../fields';

/** `preset` is unset once a date has been picked. */
export type RangeSelection = ReportRange & {preset?: string};

interface Props {
  presets: Record<string, ReportRange>;
  value: RangeSelection;
  /** Shows a single date. */
  isPointInTime?: boolean;
  onChange(value: RangeSelection): void;
}

export function RangeControls({
  presets,
  value,
  isPointInTime,
  onChange,
}: Props) {
  const {from, to, preset} = value;
  // A bound that passes the other one moves both.
  const changeFrom = (day: string | null) =>
    day && onChange({from: day, to: day > to ? day : to});
  const changeTo = (day: string | null) =>
    day && onChange({from: isPointInTime || day < from ? day : from, to: day});
  return (
    <View className="gap-2">
      <Chips
        label="Period"
        options={Object.keys(presets).map(label => ({label, value: label}))}
        value={preset}
        onPick={label => onChange({...presets[label]!, preset: label})}
      />
      <TwoColumns>
        {!isPointInTime && (
          <DateInput
            mode="date"
            label="From"
            value={from}
            onChange={changeFrom}
          />
        )}
        <DateInput
          mode="date"
          label={isPointInTime ? 'At the end of' : 'To'}
          value={to}
          onChange={changeTo}
        />
      </TwoColumns>
    </View>
  );
}
