import {inWords, orderStatuses, routes} from '@hallkeep/contract';
import {OrderCard} from '../../components/orders/OrderCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';

const openFilter = {label: 'Open', query: {open: true}};
const allFilter = {label: 'All'};
const statusFilters = orderStatuses.map(status => ({
  label: inWords(status),
  query: {status},
}));

export function OrderListScreen({
  route,
}: ScreenProps<{personId: string} | undefined>) {
  const stack = useStack();
  const personId = route.params?.personId;
  return (
    <ListPage
      title={personId ? 'Customer’s orders' : 'Orders'}
      route={routes.listOrders}
      input={{query: {personId}}}
      searchHint={personId ? 'Order number' : 'Number or customer'}
      filters={
        personId
          ? [allFilter, openFilter, ...statusFilters]
          : [openFilter, ...statusFilters, allFilter]
      }
      Card={OrderCard}
      initialRowCount={3}
      add={{label: 'New sale', onPress: () => stack.navigate('CounterSale')}}
      empty={{
        icon: 'cart',
        title: personId ? 'No orders yet' : 'No open orders',
        message: 'New orders appear here as they are placed.',
      }}
    />
  );
}
