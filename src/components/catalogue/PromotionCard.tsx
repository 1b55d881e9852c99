import {dayIn} from '@hallkeep/contract';
import type {Promotion, PromotionStatus} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, archivedStatus} from '../common';
import type {Status} from '../common';

const statusPills: Record<PromotionStatus, Status> = {
  scheduled: {label: 'Scheduled', tone: 'blue'},
  running: {label: 'Running', tone: 'green'},
  ended: {label: 'Ended', tone: 'muted'},
};

export function PromotionRow({
  item,
  onPress,
}: {
  item: Promotion;
  onPress?(): void;
}) {
  const {money, day, zone} = useWorkspace();
  const discount =
    item.kind === 'percent' ? `${item.value}%` : money(item.value);
  const [firstDay, lastDay] = [item.startsAt, item.endsAt].map(instant =>
    day(dayIn(instant, zone)),
  );
  return (
    <RowCard
      icon="sale"
      title={item.name}
      details={[firstDay === lastDay ? firstDay : `${firstDay} to ${lastDay}`]}
      figure={`${discount} off`}
      status={item.archived ? archivedStatus : statusPills[item.status]}
      onPress={onPress}
    />
  );
}

export function PromotionCard({item}: {item: Promotion}) {
  const stack = useStack();
  return (
    <PromotionRow
      item={item}
      onPress={() => stack.navigate('Promotion', {id: item.id})}
    />
  );
}
