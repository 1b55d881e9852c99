import {routes} from '@hallkeep/contract';
import {BalanceCard} from '../components/billing/BalanceCard';
import {DebtorInvoiceCard} from '../components/billing/InvoiceCard';
import {MenuRow} from '../components/common';
import {Page, PagedList} from '../components/pages';
import {useStack} from '../navigator/navigation';
import {useWorkspace} from '../providers/workspaceContext';
import {useList} from '../store/queries';

/** A member's own balance and invoices. The server restricts the list to the caller. */
export function FeesScreen() {
  const stack = useStack();
  const {personId} = useWorkspace();
  const listing = useList(routes.listInvoices, {});
  return (
    <Page title="Fees" reading={listing}>
      <PagedList
        listing={listing}
        Card={DebtorInvoiceCard}
        summary={
          personId && (
            <>
              <BalanceCard debtorId={personId} />
              <MenuRow
                icon="text-box-outline"
                label="Statement"
                onPress={() => stack.navigate('Statement', {id: personId})}
              />
            </>
          )
        }
        empty={{
          icon: 'receipt-text',
          title: 'Nothing to pay',
          message: 'Your invoices will appear here.',
        }}
      />
    </Page>
  );
}
