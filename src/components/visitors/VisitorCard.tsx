import {useRoute} from '@react-navigation/native';
import {formatNearDay, timeIn, visitorTransitions} from '@hallkeep/contract';
import type {VisitorSummary} from '@hallkeep/contract';
import {decisionNouns, visitorPills} from '../../constants/visitors';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useAppSelector} from '../../store/hooks';
import {selectQueuedStatuses} from '../../store/slices/decisionQueueSlice';
import {RowCard} from '../common';
import {DecisionButtons} from './DecisionButtons';

export function VisitorCard({item}: {item: VisitorSummary}) {
  const stack = useStack();
  const {can, today, zone} = useWorkspace();
  const isDetailScreen = useRoute().name === 'Visitor';
  const queuedStatus = useAppSelector(state =>
    selectQueuedStatuses(state).get(item.id),
  );
  const status = queuedStatus ?? item.status;
  const openDetails = () => stack.navigate('Visitor', {id: item.id});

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
      onPress={isDetailScreen ? undefined : openDetails}>
      {can('visitors:work') && visitorTransitions[status].length > 0 && (
        <DecisionButtons visitor={{...item, status}} />
      )}
    </RowCard>
  );
}
