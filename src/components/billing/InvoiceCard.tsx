import {formatPeriod, getOutstandingMinor} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import {getInvoicePill} from './getInvoicePill';

interface Props {
  item: Invoice;
  hideDebtor?: boolean;
}

export function InvoiceCard({item, hideDebtor}: Props) {
  const stack = useStack();
  const {money, today} = useWorkspace();
  return (
    <RowCard
      icon="receipt-text"
      title={hideDebtor ? item.feeType : item.debtorName}
      details={[
        item.status === 'partial' && `${money(getOutstandingMinor(item))} left`,
        formatPeriod(item.period, today),
        !hideDebtor && item.feeType,
      ]}
      figure={money(item.amountMinor)}
      status={getInvoicePill(item, today)}
      onPress={() => stack.navigate('Invoice', {id: item.id})}
    />
  );
}

/** For a list in which every invoice has the same debtor. */
export function DebtorInvoiceCard({item}: {item: Invoice}) {
  return <InvoiceCard hideDebtor item={item} />;
}
