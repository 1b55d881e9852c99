import {routes} from '@hallkeep/contract';
import {VoucherHolderCard} from '../../components/loyalty/VoucherIssueCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function VoucherHolderListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Voucher holders"
      route={routes.listVoucherIssues}
      input={route.params}
      searchHint="Name, phone or e-mail"
      Card={VoucherHolderCard}
      empty={{
        icon: 'ticket-percent',
        title: 'No holders yet',
        message: 'Issue the voucher from its page.',
      }}
    />
  );
}
