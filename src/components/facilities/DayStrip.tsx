import {useDeferredValue, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {eachDay, formatDayAs, shiftDay} from '@hallkeep/contract';
import {useDevice} from '../../providers/deviceContext';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, IconButton, Section, Text, Touchable} from '../common';

const DAY_COUNT = 28;
const INITIAL_DAY_COUNT = 7;

interface Props {
  selectedDay: string;
  onSelect(day: string): void;
}

/** Four weeks of days that scroll sideways, with a date picker for any other day. */
export function DayStrip({selectedDay, onSelect}: Props) {
  const {DatePicker} = useDevice();
  const {today} = useWorkspace();
  const scrollView = useRef<ScrollView>(null);
  const [firstDay, setFirstDay] = useState(selectedDay);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const dayCount = useDeferredValue(DAY_COUNT, INITIAL_DAY_COUNT);

  function jumpToDay(day: string) {
    setPickerOpen(false);
    setFirstDay(day);
    onSelect(day);
    scrollView.current?.scrollTo({x: 0, animated: false});
  }

  return (
    <Section
      title={formatDayAs(selectedDay, 'MMMM yyyy')}
      action={
        <>
          {firstDay !== today && (
            <Button
              look="link"
              label="Today"
              onPress={() => jumpToDay(today)}
            />
          )}
          <IconButton
            icon="calendar-search"
            tone="purple"
            label="Pick a day"
            onPress={() => setPickerOpen(true)}
          />
        </>
      }>
      <View role="radiogroup" aria-label="Day" className="-mx-4">
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4">
          {eachDay(firstDay, shiftDay(firstDay, dayCount - 1)).map(day => {
            const isSelected = day === selectedDay;
            return (
              <Touchable
                key={day}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatDayAs(day, 'EEEE d MMMM')}
                onPress={() => onSelect(day)}
                className={`min-w-[52px] items-center rounded-card border px-1 py-2 ${isSelected ? 'border-purple bg-purple' : 'border-edge bg-white'}`}>
                <Text
                  size={12}
                  weight="semibold"
                  tone={isSelected ? 'white' : 'muted'}>
                  {day === today ? 'Today' : formatDayAs(day, 'EEE')}
                </Text>
                <Text
                  size={18}
                  weight="bold"
                  tone={isSelected ? 'white' : 'ink'}>
                  {formatDayAs(day, 'd')}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={selectedDay}
          onPick={jumpToDay}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </Section>
  );
}
