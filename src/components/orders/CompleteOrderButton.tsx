import {routes} from '@hallkeep/contract';
import type {Order, PaymentMethod} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {toast} from '../../utils/feedback/toast';
import {formatOrderOutcome} from '../../utils/orders/formatOrderOutcome';
import {Sheet, SheetButton} from '../common';
import type {ButtonProps} from '../common';
import {formatOrderTitle} from './OrderRowCard';
import {PaymentButtons} from './PaymentButtons';

type Props = Pick<ButtonProps, 'label' | 'look' | 'pill'> & {order: Order};

export function CompleteOrderButton({order, ...button}: Props) {
  const {money} = useWorkspace();
  const changeStatus = useWrite(routes.changeOrderStatus);

  async function completeOrder(paymentMethod: PaymentMethod) {
    const completed = await changeStatus({
      id: order.id,
      body: {status: 'completed', paymentMethod},
    });
    toast.done(formatOrderOutcome(completed));
  }

  return (
    <SheetButton {...button}>
      {close => (
        <Sheet
          title={`Take ${money(order.totalMinor)}`}
          subtitle={formatOrderTitle(order)}
          onClose={close}>
          <PaymentButtons onPay={method => completeOrder(method).then(close)} />
        </Sheet>
      )}
    </SheetButton>
  );
}
