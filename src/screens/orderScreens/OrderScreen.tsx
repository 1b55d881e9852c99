import {formatNumber, inWords, routes} from '@hallkeep/contract';
import type {Order} from '@hallkeep/contract';
import {Avatar, Card, Facts, Notice, RowCard} from '../../components/common';
import {AmountRow} from '../../components/orders/AmountRow';
import {OrderActions} from '../../components/orders/OrderActions';
import {OrderProgress} from '../../components/orders/OrderProgress';
import {getOrderPill} from '../../components/orders/OrderRowCard';
import {OrderTotalsSection} from '../../components/orders/OrderTotalsSection';
import {RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

function OrderDetails({order}: {order: Order}) {
  const stack = useStack();
  const {instant, can} = useWorkspace();
  const {
    personId,
    personName,
    completedAt,
    cancelledAt,
    paymentMethod,
    pointsEarned,
  } = order;
  const status = getOrderPill(order);
  const pointsLabel = order.refundedOn ? 'Points taken back' : 'Points earned';
  return (
    <>
      <RowCard
        title={`Order #${order.number}`}
        details={[instant(order.createdAt)]}
        status={status}>
        <OrderProgress status={order.status} />
        <Facts
          of={{
            Completed: completedAt && instant(completedAt),
            'Paid by': paymentMethod && inWords(paymentMethod),
            ...(cancelledAt && {[status.label]: instant(cancelledAt)}),
            Reason: order.refundReason,
            [pointsLabel]: pointsEarned > 0 && formatNumber(pointsEarned),
          }}
        />
      </RowCard>
      {personId && personName && can('people:read') && (
        <RowCard
          leading={<Avatar name={personName} />}
          title={personName}
          onPress={() => stack.navigate('Person', {id: personId})}
        />
      )}
      {!!order.note && <Notice icon="note-text-outline" message={order.note} />}
      <Card>
        {order.lines.map(({itemId, name, qty, priceMinor}) => (
          <AmountRow
            key={itemId}
            label={`${qty} × ${name}`}
            amountMinor={qty * priceMinor}
          />
        ))}
        <OrderTotalsSection totals={order} />
      </Card>
      <OrderActions order={order} />
    </>
  );
}

export function OrderScreen({route}: ScreenProps<{id: string}>) {
  return (
    <RecordPage title="Order" reading={useRead(routes.getOrder, route.params)}>
      {order => <OrderDetails order={order} />}
    </RecordPage>
  );
}
