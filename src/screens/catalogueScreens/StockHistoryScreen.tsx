import {routes} from '@hallkeep/contract';
import {StockMovementCard} from '../../components/catalogue/StockMovementCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function StockHistoryScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Stock history"
      route={routes.listStockMovements}
      input={route.params}
      searchHint="Order number or name"
      Card={StockMovementCard}
      empty={{
        icon: 'history',
        title: 'No changes yet',
        message: 'Deliveries, sales and returns appear here.',
      }}
    />
  );
}
