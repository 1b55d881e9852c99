import {routes} from '@hallkeep/contract';
import {OrderRowCard} from '../../components/orders/OrderRowCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

/** The orders completed from the day `from` through today. */
export function SalesListScreen({route}: ScreenProps<{from: string}>) {
  const stack = useStack();
  const {day, today} = useWorkspace();
  const {from} = route.params;
  return (
    <ListPage
      title={from === today ? 'Sales today' : `Sales since ${day(from)}`}
      route={routes.listOrders}
      input={{query: {completedFrom: from}}}
      searchHint="Number or customer"
      Card={OrderRowCard}
      add={{label: 'New sale', onPress: () => stack.navigate('CounterSale')}}
      empty={{
        icon: 'cash-register',
        title: 'No sales yet',
        message: 'An order counts as a sale once it is completed.',
      }}
    />
  );
}
