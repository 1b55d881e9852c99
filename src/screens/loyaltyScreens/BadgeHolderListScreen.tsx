import {routes} from '@hallkeep/contract';
import {BadgeHolderCard} from '../../components/loyalty/BadgeAwardCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function BadgeHolderListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Badge holders"
      route={routes.listBadgeAwards}
      input={route.params}
      searchHint="Name, phone or e-mail"
      Card={BadgeHolderCard}
      empty={{
        icon: 'medal',
        title: 'No holders yet',
        message: 'Award the badge from its page.',
      }}
    />
  );
}
