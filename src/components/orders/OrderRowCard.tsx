import {formatOrderLines, inWords} from '@hallkeep/contract';
import type {Order, OrderStatus} from '@hallkeep/contract';
import type {Tone} from '../../constants/theme';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {Status} from '../common';

const statusTones: Record<OrderStatus, Tone> = {
  placed: 'blue',
  accepted: 'yellow',
  ready: 'purple',
  completed: 'green',
  cancelled: 'muted',
};

export const getOrderPill = ({status, refundedOn}: Order): Status =>
  refundedOn
    ? {label: 'Refunded', tone: 'red'}
    : {label: inWords(status), tone: statusTones[status]};

export const formatOrderTitle = ({number, personName}: Order) =>
  `#${number} · ${personName ?? 'Counter sale'}`;

export function OrderRowCard({item}: {item: Order}) {
  const stack = useStack();
  const {money, instant} = useWorkspace();
  return (
    <RowCard
      title={formatOrderTitle(item)}
      details={[`${instant(item.createdAt)}\n${formatOrderLines(item.lines)}`]}
      figure={money(item.totalMinor)}
      status={getOrderPill(item)}
      onPress={() => stack.navigate('Order', {id: item.id})}
    />
  );
}
