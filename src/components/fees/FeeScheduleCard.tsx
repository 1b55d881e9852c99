import {countOf} from '@hallkeep/contract';
import type {FeeCycle, FeeSchedule} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, archivedStatus} from '../common';
import type {Status} from '../common';

export const cycleLabels: Record<FeeCycle, string> = {
  annual: 'Every year',
  monthly: 'Every month',
  once: 'Once',
};

export const formatPayers = ({appliesToAll, assignedCount}: FeeSchedule) =>
  appliesToAll ? 'All members' : countOf(assignedCount, 'member');

export function getSchedulePill({
  archived,
  autoBill,
}: FeeSchedule): Status | undefined {
  if (archived) {
    return archivedStatus;
  }
  return autoBill ? {label: 'Automatic', tone: 'purple'} : undefined;
}

export function FeeScheduleCard({item}: {item: FeeSchedule}) {
  const stack = useStack();
  const {money} = useWorkspace();
  return (
    <RowCard
      icon="calendar-sync"
      title={item.name}
      details={[cycleLabels[item.cycle], formatPayers(item)]}
      figure={money(item.amountMinor)}
      status={getSchedulePill(item)}
      onPress={() => stack.navigate('FeeSchedule', {id: item.id})}
    />
  );
}
