import {useState} from 'react';
import {View} from 'react-native';
import {formatDayAs, getYearPeriod} from '@hallkeep/contract';
import {Chips, IconButton, Sheet, SheetContent, Text} from '../common';

const MONTH_COUNT = 12;

function buildPeriodOptions(year: number) {
  const months = Array.from({length: MONTH_COUNT}, (_, index) => {
    const value = `${year}-${String(index + 1).padStart(2, '0')}`;
    return {value, label: formatDayAs(value, 'MMMM')};
  });
  return [...months, {value: String(year), label: 'Whole year'}];
}

interface Props {
  period: string;
  onPick(period: string): void;
  onClose(): void;
}

export function PeriodSheet({period, onPick, onClose}: Props) {
  const [year, setYear] = useState(Number(getYearPeriod(period)));
  return (
    <Sheet title="Period" onClose={onClose}>
      <SheetContent>
        <View className="flex-row items-center justify-between rounded-card bg-lavender-10">
          <IconButton
            icon="chevron-left"
            label="Previous year"
            onPress={() => setYear(year - 1)}
          />
          <Text size={18} weight="bold" aria-live="polite">
            {year}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next year"
            onPress={() => setYear(year + 1)}
          />
        </View>
        <Chips
          wrap
          label="Month"
          options={buildPeriodOptions(year)}
          value={period}
          onPick={pickedPeriod => {
            onClose();
            onPick(pickedPeriod);
          }}
        />
      </SheetContent>
    </Sheet>
  );
}
