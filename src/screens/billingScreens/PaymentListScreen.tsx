import {inWords, paymentMethods, routes} from '@hallkeep/contract';
import {PaymentCard} from '../../components/billing/PaymentCard';
import {Notice} from '../../components/common';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {getDebtorSearchHint} from './getDebtorSearchHint';

const filters = [
  {label: 'All'},
  ...paymentMethods.map(method => ({
    label: inWords(method),
    query: {method},
  })),
];

export function PaymentListScreen({
  route,
}: ScreenProps<{from: string} | undefined>) {
  const from = route.params?.from;
  const stack = useStack();
  const {module, day} = useWorkspace();
  return (
    <ListPage
      title="Payments"
      route={routes.listPayments}
      input={{query: {from}}}
      searchHint={getDebtorSearchHint(module)}
      filters={filters}
      Card={PaymentCard}
      summary={
        from && (
          <Notice
            icon="filter-variant"
            message={`Collected since ${day(from)}`}
            action={{
              label: 'See billed',
              onPress: () =>
                stack.navigate('InvoiceList', {
                  query: {from},
                  queryLabel: `Billed since ${day(from)}`,
                }),
            }}
          />
        )
      }
      empty={{
        icon: 'cash-check',
        title: 'No payments',
        message: 'A payment is recorded on its invoice.',
        action: {
          label: 'Open invoices',
          onPress: () => stack.navigate('InvoiceList'),
        },
      }}
    />
  );
}
