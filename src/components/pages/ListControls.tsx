import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {Chips, IconButton, SearchBox} from '../common';

interface Props {
  search: ComponentProps<typeof SearchBox>;
  action?: {label: string; disabled: boolean; onPress(): void} | false;
  chipLabels?: string[];
  chipIndex: number;
  onPickChip(index: number): void;
}

/** The search box, add button and filter chips above a list. */
export function ListControls(props: Props) {
  const {search, action, chipLabels, chipIndex, onPickChip} = props;
  return (
    <View className="gap-2 px-4 pb-1.5">
      <View className="flex-row gap-2">
        <SearchBox {...search} />
        {action && <IconButton filled icon="plus" {...action} />}
      </View>
      {chipLabels && (
        <Chips
          label="Filter"
          options={chipLabels.map((label, value) => ({label, value}))}
          value={chipIndex}
          onPick={onPickChip}
        />
      )}
    </View>
  );
}
