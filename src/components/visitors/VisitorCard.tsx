import {formatNearDay, timeIn, visitorTransitions} from '@hallkeep/contract';
import type {VisitorSummary} from '@hallkeep/contract';
import {decisionNouns, visitorPills} from '../../constants/visitors';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useAppSelector} from '../../store/hooks';
import {selectQueuedStatuses} from '../../store/slices/decisionQueueSlice';
import {RowCard} from '../common';
import {DecisionButtons} from './DecisionButtons';

export function VisitorRow({
  item,
  onPress,
}: {
  item: VisitorSummary;
  onPress?(): void;
}) {
  const {can, today, zone} = useWorkspace();
  const queuedStatus = useAppSelector(state =>
    selectQueuedStatuses(state).get(item.id),
  );
  const status = queuedStatus ?? item.status;

  return (
    <RowCard
      icon="account"
      title={item.name}
      details={[
        item.unitLabel,
        item.plate ?? 'no vehicle',
        item.expectedDate !== today && formatNearDay(item.expectedDate, today),
        item.status === 'approved' &&
          item.decidedAt &&
          `in at ${timeIn(item.decidedAt, zone)}`,
      ]}
      status={
        queuedStatus
          ? {label: `${decisionNouns[queuedStatus]} queued`, tone: 'yellow'}
          : visitorPills[status]
      }
      onPress={onPress}>
      {can('visitors:work') && visitorTransitions[status].length > 0 && (
        <DecisionButtons visitor={{...item, status}} />
      )}
    </RowCard>
  );
}

export function VisitorCard({item}: {item: VisitorSummary}) {
  const stack = useStack();
  return (
    <VisitorRow
      item={item}
      onPress={() => stack.navigate('Visitor', {id: item.id})}
    />
  );
}
