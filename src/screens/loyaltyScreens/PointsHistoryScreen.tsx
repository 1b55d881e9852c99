import {routes} from '@hallkeep/contract';
import {PointsEntryCard} from '../../components/loyalty/PointsEntryCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function PointsHistoryScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Points history"
      route={routes.listPointsEntries}
      input={route.params}
      searchHint="Order, voucher or reason"
      Card={PointsEntryCard}
      empty={{
        icon: 'star-four-points',
        title: 'No points yet',
        message: 'Points are earned when an order is completed.',
      }}
    />
  );
}
