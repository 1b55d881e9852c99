import {View} from 'react-native';
import {dimensionLabels, formatNumber, measureLabels} from '@hallkeep/contract';
import type {Report} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {Card, Text} from '../common';
import {BreakdownRow} from './BreakdownRow';

export function BreakdownCard({table}: {table: Report['breakdowns'][number]}) {
  const stack = useStack();
  const {dimension, measures, rows, omittedRowCount} = table;
  const barMeasure = measures[0]!;
  const maxValue = Math.max(
    ...rows.map(({values}) => Math.abs(values[barMeasure] ?? 0)),
  );
  const openRecord = (id: string) =>
    stack.navigate(dimension === 'debtor' ? 'Statement' : 'CatalogItem', {id});
  return (
    <Card>
      <View className="flex-row items-baseline gap-3">
        <Text role="heading" size={18} weight="bold" className="flex-1">
          By {dimensionLabels[dimension].toLowerCase()}
        </Text>
        <Text size={12} tone="muted">
          {measureLabels[barMeasure]}
        </Text>
      </View>
      {rows.map(({id, ...row}) => (
        <BreakdownRow
          key={id ?? row.label}
          row={row}
          barMeasure={barMeasure}
          detailMeasures={measures.slice(1)}
          maxValue={maxValue}
          onPress={id ? () => openRecord(id) : undefined}
        />
      ))}
      {rows.length === 0 && (
        <Text size={14} tone="muted">
          Nothing to show. Try other dates.
        </Text>
      )}
      {omittedRowCount > 0 && (
        <Text size={14} tone="muted">
          The export lists {formatNumber(omittedRowCount)} more.
        </Text>
      )}
    </Card>
  );
}
