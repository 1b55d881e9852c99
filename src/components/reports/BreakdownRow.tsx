import {View} from 'react-native';
import {measureLabels} from '@hallkeep/contract';
import type {Measure, ReportRow} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {formatMeasure} from '../../utils/reports/formatMeasure';
import {ProgressBar, Text, Touchable} from '../common';

interface Props {
  row: ReportRow;
  barMeasure: Measure;
  /** Listed beneath the bar, except those that are zero. */
  detailMeasures: Measure[];
  /** The absolute value that fills the bar. */
  maxValue: number;
  onPress?(): void;
}

export function BreakdownRow(props: Props) {
  const {row, barMeasure, detailMeasures, maxValue, onPress} = props;
  const {currency} = useWorkspace();
  const formatValue = (measure: Measure) =>
    formatMeasure(row.values, measure, currency);
  const value = row.values[barMeasure] ?? 0;
  const details = detailMeasures
    .filter(measure => row.values[measure])
    .map(measure => `${measureLabels[measure]}: ${formatValue(measure)}`)
    .join(' · ');
  const Row = onPress ? Touchable : View;
  return (
    <Row {...(onPress && {onPress})} className="min-h-11 justify-center gap-1">
      <View className="flex-row gap-3">
        <Text
          size={14}
          weight="semibold"
          tone={onPress ? 'purple' : 'ink'}
          className="flex-1">
          {row.label}
        </Text>
        <Text size={14} weight="figures" tone={value < 0 ? 'red' : 'ink'}>
          {formatValue(barMeasure)}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={row.label} fraction={Math.abs(value) / maxValue} />
      </View>
      {!!details && (
        <Text size={12} tone="muted">
          {details}
        </Text>
      )}
    </Row>
  );
}
