import {measureLabels} from '@hallkeep/contract';
import type {Measure, ReportRow} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {formatMeasure} from '../../utils/reports/formatMeasure';
import {BarRow, Text} from '../common';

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
    // No-break spaces keep each label on the same line as its value.
    .map(detail => detail.replaceAll(' ', '\u00A0'))
    .join(' · ');
  return (
    <BarRow
      label={row.label}
      figure={formatValue(barMeasure)}
      figureTone={value < 0 ? 'red' : 'ink'}
      fraction={Math.abs(value) / maxValue}
      onPress={onPress}>
      {!!details && (
        <Text size={12} tone="muted">
          {details}
        </Text>
      )}
    </BarRow>
  );
}
