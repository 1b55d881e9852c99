import {routes} from '@hallkeep/contract';
import {BalanceCard} from '../../components/billing/BalanceCard';
import {StatementLineCard} from '../../components/billing/StatementLineCard';
import {Page, PagedList} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useList} from '../../store/queries';

/** `id` is the id of a unit or a person. */
export function StatementScreen({route}: ScreenProps<{id: string}>) {
  const listing = useList(routes.listStatementLines, route.params);
  return (
    <Page title="Statement" reading={listing}>
      <PagedList
        listing={listing}
        Card={StatementLineCard}
        summary={<BalanceCard debtorId={route.params.id} />}
        empty={{
          icon: 'text-box-outline',
          title: 'Nothing billed yet',
          message:
            'Invoices and payments will appear here, with the balance after each.',
        }}
      />
    </Page>
  );
}
