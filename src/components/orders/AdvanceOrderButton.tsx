import {routes} from '@hallkeep/contract';
import type {Order, OrderStatus} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton} from '../common';
import {CompleteOrderButton} from './CompleteOrderButton';

/** Moves an open order to its next status. */
export function AdvanceOrderButton({
  order,
  pill,
}: {
  order: Order;
  pill?: boolean;
}) {
  const changeStatus = useWrite(routes.changeOrderStatus, {keyByContent: true});
  const setStatus = (status: OrderStatus) =>
    changeStatus({id: order.id, body: {status}});

  switch (order.status) {
    case 'placed':
      return (
        <ActionButton
          pill={pill}
          label="Accept"
          onPress={() => setStatus('accepted')}
        />
      );
    case 'accepted':
      return (
        <ActionButton
          pill={pill}
          label="Mark ready"
          onPress={() => setStatus('ready')}
        />
      );
    case 'ready':
      return <CompleteOrderButton pill={pill} label="Complete" order={order} />;
    default:
      return null;
  }
}
