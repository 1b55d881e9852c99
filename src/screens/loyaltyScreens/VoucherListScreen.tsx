import {routes, voucherStatuses} from '@hallkeep/contract';
import {VoucherCard, voucherPills} from '../../components/loyalty/VoucherCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const statusFilters = voucherStatuses.map(status => ({
  label: voucherPills[status].label,
  query: {status},
}));

export function VoucherListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Vouchers"
      route={routes.listVouchers}
      searchHint="Voucher code"
      filters={[
        {label: 'All'},
        ...statusFilters,
        {label: 'Archived', query: {archived: true}},
      ]}
      Card={VoucherCard}
      initialRowCount={7}
      add={
        can('catalogue:full') && {
          label: 'Add a voucher',
          onPress: () => stack.navigate('VoucherForm'),
        }
      }
      empty={{
        icon: 'ticket-percent',
        title: 'No vouchers yet',
        message: 'Give money off an order, for free or in exchange for points.',
      }}
    />
  );
}
