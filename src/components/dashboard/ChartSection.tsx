import {formatDayAs, toMajor} from '@hallkeep/contract';
import type {Dashboard} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, LineChart, Text} from '../common';

export function ChartSection({series}: Pick<Dashboard, 'series'>) {
  const {module, currency, money, day} = useWorkspace();
  const sells = module === 'business';
  const points = series.map(figures => {
    const minor = sells ? figures.salesMinor : figures.collectedMinor;
    return {
      value: Number(toMajor(minor, currency)),
      label: formatDayAs(figures.day, series.length > 7 ? 'd MMM' : 'EEE'),
      description: `${day(figures.day)}: ${money(minor)}`,
    };
  });
  return (
    <Card className="p-4">
      <Text role="heading" size={18} weight="bold">
        {sells ? 'Sales by day' : 'Collections by day'}
      </Text>
      <LineChart key={series.length} points={points} />
    </Card>
  );
}
