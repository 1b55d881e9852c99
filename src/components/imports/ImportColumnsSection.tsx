import {useState} from 'react';
import {View} from 'react-native';
import {getImportColumns} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, Icon, Section, Text, Touchable} from '../common';
import {ColumnKeySheet, IGNORED_COLUMN} from './ColumnKeySheet';
import type {ImportOptionsProps} from './useUpdateImport';

export function ImportColumnsSection({
  fileImport,
  onChange,
}: ImportOptionsProps) {
  const {kind, columns, headerRow} = fileImport;
  const targets = getImportColumns(kind, useWorkspace().module);
  const [editedIndex, setEditedIndex] = useState<number>();
  const editedColumn =
    editedIndex === undefined ? undefined : columns[editedIndex];

  /** Moves `pickedKey` to the edited column from any other that has it. */
  function assignKey(pickedKey: string | null) {
    const columnKeys = columns.map(({key}) => (key === pickedKey ? null : key));
    columnKeys[editedIndex!] = pickedKey;
    onChange({columnKeys});
  }

  return (
    <Section title="Columns">
      <Text size={14} tone="muted">
        Matched by the names in row {headerRow}. Tap one to change it.
      </Text>
      <Card className="px-4">
        {columns.map(({header, example, key}, index) => (
          <Touchable
            key={index}
            onPress={() => setEditedIndex(index)}
            className={`min-h-14 flex-row items-center gap-2 border-line py-2 ${index > 0 ? 'border-t' : ''}`}>
            <View className="flex-1">
              <Text size={14} weight="bold" numberOfLines={2}>
                {header}
              </Text>
              <Text size={12} tone="muted" numberOfLines={1}>
                {example || 'Empty'}
              </Text>
            </View>
            <Text
              size={14}
              weight="semibold"
              tone={key ? 'purple' : 'muted'}
              className="max-w-[45%] text-right">
              {targets.find(target => target.key === key)?.label ??
                IGNORED_COLUMN.title}
            </Text>
            <Icon name="chevron-down" size={20} tone="muted" />
          </Touchable>
        ))}
      </Card>
      {editedColumn && (
        <ColumnKeySheet
          header={editedColumn.header}
          columns={targets}
          onPick={assignKey}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
