import {isOrderOpen, routes} from '@hallkeep/contract';
import type {Order} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton} from '../common';
import {ReasonButton} from '../pages';
import {AdvanceOrderButton} from './AdvanceOrderButton';
import {CompleteOrderButton} from './CompleteOrderButton';

export function OrderActions({order}: {order: Order}) {
  const {id, number, status} = order;
  const {can, money} = useWorkspace();
  const changeStatus = useWrite(routes.changeOrderStatus);
  const refundOrder = useWrite(routes.refundOrder);
  const canAdvance = can('orders:work') && isOrderOpen(status);
  const canCancel = canAdvance || status === 'placed';
  return (
    <>
      {canAdvance && <AdvanceOrderButton order={order} />}
      {canAdvance && status !== 'ready' && (
        <CompleteOrderButton
          look="outline"
          label="Complete now"
          order={order}
        />
      )}
      {canCancel && (
        <ActionButton
          look="danger"
          label="Cancel order"
          confirm={{
            title: `Cancel order #${number}?`,
            message:
              'Any voucher on it can be used again. This cannot be undone.',
          }}
          done="Order cancelled"
          onPress={() => changeStatus({id, body: {status: 'cancelled'}})}
        />
      )}
      {status === 'completed' && can('orders:full') && (
        <ReasonButton
          label="Refund"
          warning={`This records a refund of ${money(order.totalMinor)}, returns the stock and any voucher, and takes back the points earned. It cannot be undone.`}
          done="Order refunded"
          onSubmit={body => refundOrder({id, body})}
        />
      )}
    </>
  );
}
