import {routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';
import {Facts, Skeleton} from '../common';
import {AmountCard} from './AmountCard';
import {PaymentButton} from './PaymentButton';

/** The balance and standing of a unit or person, with the lump-sum payment form. */
export function BalanceCard({debtorId: id}: {debtorId: string}) {
  const {money, role, paymentInstructions} = useWorkspace();
  const {data: debtor, failure} = useRead(routes.getDebtor, {id});
  if (!debtor) {
    // The list next to this card shows the error and Retry.
    return failure ? null : <Skeleton rows={1} />;
  }
  const {name, balanceMinor, overdueMinor} = debtor;
  const isInArrears = overdueMinor > 0;
  return (
    <AmountCard
      title={`Balance of ${name}`}
      amountMinor={balanceMinor}
      status={
        isInArrears
          ? {label: 'In arrears', tone: 'red'}
          : {
              label: balanceMinor > 0 ? 'None overdue' : 'Paid up',
              tone: 'green',
            }
      }>
      <Facts
        of={{
          Overdue: isInArrears && money(overdueMinor),
          'Not yet due':
            balanceMinor > overdueMinor && money(balanceMinor - overdueMinor),
          'How to pay':
            role === 'member' && balanceMinor > 0 && paymentInstructions,
        }}
      />
      <PaymentButton
        route={routes.recordLumpSum}
        id={id}
        name={name}
        outstandingMinor={balanceMinor}
        amountHint="It pays the oldest invoices first."
      />
    </AmountCard>
  );
}
