import {routes} from '@hallkeep/contract';
import type {Debtor} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, FormButton} from '../common';
import {ListSection} from '../pages';
import {BalanceCard} from './BalanceCard';
import {DebtorInvoiceCard} from './InvoiceCard';

const INVOICE_LIMIT = 3;

export type DebtorReference = Pick<Debtor, 'id' | 'kind' | 'name'>;

export const getDebtorFields = ({id, kind}: DebtorReference) =>
  kind === 'unit' ? {unitId: id} : {personId: id};

/** The balance and latest invoices on a unit's or a person's page. */
export function AccountSection(debtor: DebtorReference) {
  const stack = useStack();
  const {can, module} = useWorkspace();
  const openStatement = () => stack.navigate('Statement', {id: debtor.id});
  // A resident's fees are billed to the unit, so a personal standing would mislead.
  const isResident = module === 'property' && debtor.kind === 'person';
  return (
    <ListSection
      title="Invoices"
      route={routes.listInvoices}
      input={{query: {...getDebtorFields(debtor), limit: INVOICE_LIMIT}}}
      Card={DebtorInvoiceCard}
      empty={
        isResident
          ? 'None in their own name. Open a unit to see its invoices.'
          : 'Nothing has been billed yet.'
      }
      onSeeAll={() =>
        stack.navigate('InvoiceList', {
          query: getDebtorFields(debtor),
          queryLabel: debtor.name,
        })
      }
      action={
        <>
          {can('invoices:work') && (
            <FormButton
              look="link"
              label="Bill"
              to={['InvoiceForm', {debtor}]}
            />
          )}
          <Button look="link" label="Statement" onPress={openStatement} />
        </>
      }>
      {!isResident && <BalanceCard debtorId={debtor.id} />}
    </ListSection>
  );
}
