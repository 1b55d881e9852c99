import {useState} from 'react';
import {routes, visitorStatuses} from '@hallkeep/contract';
import {DateInput} from '../../components/fields';
import {ListPage} from '../../components/pages';
import {VisitorCard} from '../../components/visitors/VisitorCard';
import {
  VISITOR_SEARCH_HINT,
  noVisitors,
  visitorPills,
} from '../../constants/visitors';
import type {UnitReference} from '../../components/units/UnitReference';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';

const filters = [
  {label: 'All'},
  ...visitorStatuses.map(status => ({
    label: visitorPills[status].label,
    query: {status},
  })),
];

export function VisitorListScreen({
  route,
}: ScreenProps<{unit: UnitReference} | undefined>) {
  const stack = useStack();
  const unit = route.params?.unit;
  const [expectedDate, setExpectedDate] = useState<string>();
  return (
    <ListPage
      title={unit ? `Visitors to ${unit.label}` : 'Visitor history'}
      route={routes.listVisitors}
      input={{query: {unitId: unit?.id, expectedDate}}}
      searchHint={VISITOR_SEARCH_HINT}
      filters={filters}
      Card={VisitorCard}
      add={{
        label: 'Register a visitor',
        onPress: () => stack.navigate('VisitorForm', {unit}),
      }}
      summary={
        <DateInput
          optional
          mode="date"
          label="Day"
          placeholder="Any day"
          value={expectedDate}
          onChange={day => setExpectedDate(day ?? undefined)}
        />
      }
      empty={
        expectedDate
          ? {...noVisitors, title: 'No visitors on this day'}
          : noVisitors
      }
    />
  );
}
