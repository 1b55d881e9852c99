import {routes} from '@hallkeep/contract';
import {PersonCard} from '../../components/people/PersonCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function TierCustomerListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Customers in tier"
      route={routes.listPeople}
      input={{query: {tierId: route.params.id}}}
      searchHint="Name, phone or e-mail"
      Card={PersonCard}
      empty={{
        icon: 'crown',
        title: 'Nobody here yet',
        message: 'Customers join a tier when they reach its points.',
      }}
    />
  );
}
