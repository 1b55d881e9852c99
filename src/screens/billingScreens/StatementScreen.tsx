import {routes} from '@hallkeep/contract';
import {BalanceCard} from '../../components/billing/BalanceCard';
import {StatementLineCard} from '../../components/billing/StatementLineCard';
import {StatementPdfSheet} from '../../components/billingPdfs/StatementPdfSheet';
import {SheetButton} from '../../components/common';
import {ListExportButton, Page, PagedList} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useList} from '../../store/queries';

/** `id` is the id of a unit or a person. */
export function StatementScreen({route}: ScreenProps<{id: string}>) {
  const listing = useList(routes.listStatementLines, route.params);
  return (
    <Page
      title="Statement"
      reading={listing}
      actions={
        <ListExportButton
          route={routes.listStatementLines}
          input={route.params}
        />
      }>
      <PagedList
        listing={listing}
        Card={StatementLineCard}
        summary={
          <>
            <BalanceCard debtorId={route.params.id} />
            <SheetButton
              look="outline"
              icon="file-pdf-box"
              label="Statement as PDF">
              {close => (
                <StatementPdfSheet debtorId={route.params.id} onClose={close} />
              )}
            </SheetButton>
          </>
        }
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
