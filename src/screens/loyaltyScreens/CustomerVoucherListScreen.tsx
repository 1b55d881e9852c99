import {routes} from '@hallkeep/contract';
import {CustomerVoucherCard} from '../../components/loyalty/VoucherIssueCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function CustomerVoucherListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Customer’s vouchers"
      route={routes.listCustomerVouchers}
      input={route.params}
      searchHint="Voucher code"
      Card={CustomerVoucherCard}
      empty={{
        icon: 'ticket-percent',
        title: 'No vouchers yet',
        message: 'Issue one from the customer’s page.',
      }}
    />
  );
}
