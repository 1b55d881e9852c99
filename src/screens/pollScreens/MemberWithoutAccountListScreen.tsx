import {routes} from '@hallkeep/contract';
import {ListPage} from '../../components/pages';
import {MemberWithoutAccountCard} from '../../components/polls/MemberWithoutAccountCard';
import type {ScreenProps} from '../../navigator/navigation';

export function MemberWithoutAccountListScreen({
  route,
}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Cannot vote yet"
      route={routes.listMembersWithoutAccount}
      input={route.params}
      searchHint="Name, phone or e-mail"
      Card={MemberWithoutAccountCard}
      empty={{
        icon: 'account-check',
        title: 'Nobody is left out',
        message: 'Every eligible member has an account.',
      }}
    />
  );
}
