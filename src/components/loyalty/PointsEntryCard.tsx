import {formatSignedNumber} from '@hallkeep/contract';
import type {PointsEntry, PointsEntryKind} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {IconName} from '../common';

function getHeading({kind, orderNumber, voucherCode, reason}: PointsEntry) {
  const headings: Record<PointsEntryKind, {icon: IconName; title: string}> = {
    earned: {icon: 'cart', title: `Earned on order #${orderNumber}`},
    refunded: {icon: 'cash-refund', title: `Order #${orderNumber} refunded`},
    spent: {
      icon: 'ticket-percent',
      title: voucherCode
        ? `Spent on ${voucherCode}`
        : 'Spent before the import',
    },
    returned: {icon: 'undo', title: `${voucherCode} taken back`},
    adjusted: {icon: 'plus-minus-variant', title: reason ?? 'Adjustment'},
    anniversary: {icon: 'cake-variant', title: 'Anniversary reward'},
    opening: {icon: 'import', title: 'Opening points'},
  };
  return headings[kind];
}

export function PointsEntryCard({item}: {item: PointsEntry}) {
  const stack = useStack();
  const {instant} = useWorkspace();
  const {orderId, balanceDelta} = item;
  return (
    <RowCard
      {...getHeading(item)}
      tone={balanceDelta > 0 ? 'green' : 'red'}
      figure={formatSignedNumber(balanceDelta)}
      details={[
        instant(item.createdAt),
        item.kind === 'adjusted' && item.createdByName,
      ]}
      onPress={
        orderId ? () => stack.navigate('Order', {id: orderId}) : undefined
      }
    />
  );
}
