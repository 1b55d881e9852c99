import {
  formatDayAs,
  isMoneyMeasure,
  measureLabels,
  toMajor,
} from '@hallkeep/contract';
import type {Dimension, ReportTable} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {formatMeasure} from '../../utils/reports/formatMeasure';
import {Card, LineChart, Text} from '../common';

const datePatterns: Partial<Record<Dimension, {axis: string; full: string}>> = {
  day: {axis: 'd MMM', full: 'd MMM yyyy'},
  month: {axis: 'MMM ’yy', full: 'MMMM yyyy'},
  year: {axis: 'yyyy', full: 'yyyy'},
};

export function SeriesCard({
  series: {dimension, measures, rows},
}: {
  series: ReportTable;
}) {
  const {currency} = useWorkspace();
  const measure = measures[0]!;
  const {axis, full} = datePatterns[dimension]!;
  const points = rows.map(({label, values}) => {
    const value = values[measure] ?? 0;
    return {
      value: isMoneyMeasure(measure) ? Number(toMajor(value, currency)) : value,
      label: formatDayAs(label, axis),
      description: `${formatDayAs(label, full)}: ${formatMeasure(values, measure, currency)}`,
    };
  });
  return (
    <Card className="p-4">
      <Text role="heading" size={18} weight="bold">
        {measureLabels[measure]} by {dimension}
      </Text>
      <LineChart key={points.length} points={points} />
    </Card>
  );
}
