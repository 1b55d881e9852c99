import {inWords, invoiceStatuses, routes} from '@hallkeep/contract';
import type {QueryOf} from '@hallkeep/contract';
import {InvoiceCard} from '../../components/billing/InvoiceCard';
import {Notice} from '../../components/common';
import {useImportAction} from '../../components/imports/useImportAction';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {getDebtorSearchHint} from './getDebtorSearchHint';

const filters = [
  {label: 'All'},
  ...invoiceStatuses.map(status => ({label: inWords(status), query: {status}})),
];

type Params = {
  query: QueryOf<typeof routes.listInvoices>;
  /** Describes `query` above the list. */
  queryLabel: string;
};

export function InvoiceListScreen({
  route: {params},
}: ScreenProps<Params | undefined>) {
  const stack = useStack();
  const importAction = useImportAction('invoices');
  const {can, module} = useWorkspace();
  return (
    <ListPage
      title="Invoices"
      route={routes.listInvoices}
      input={{query: params?.query}}
      searchHint={getDebtorSearchHint(module)}
      filters={filters}
      Card={InvoiceCard}
      initialRowCount={7}
      summary={
        params && <Notice icon="filter-variant" message={params.queryLabel} />
      }
      add={
        can('invoices:work') && {
          label: 'Add an invoice',
          onPress: () => stack.navigate('InvoiceForm'),
        }
      }
      empty={{
        icon: 'receipt-text',
        title: 'No invoices',
        message: 'Add one here, or bill everyone at once with a billing run.',
        secondaryAction: importAction,
      }}
    />
  );
}
