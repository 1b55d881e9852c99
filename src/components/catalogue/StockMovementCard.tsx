import {formatSignedNumber} from '@hallkeep/contract';
import type {StockMovement} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';

function getTitle({kind, quantity, orderNumber}: StockMovement) {
  switch (kind) {
    case 'sale':
      return `Sold in #${orderNumber}`;
    case 'return':
      return `Returned from #${orderNumber}`;
    case 'adjustment':
      return quantity > 0 ? 'Stock added' : 'Stock removed';
  }
}

export function StockMovementCard({item}: {item: StockMovement}) {
  const stack = useStack();
  const {instant} = useWorkspace();
  const {orderId} = item;
  return (
    <RowCard
      title={getTitle(item)}
      details={[instant(item.createdAt), item.createdByName]}
      figure={formatSignedNumber(item.quantity)}
      onPress={
        orderId ? () => stack.navigate('Order', {id: orderId}) : undefined
      }
    />
  );
}
