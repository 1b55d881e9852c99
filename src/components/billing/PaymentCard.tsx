import {inWords} from '@hallkeep/contract';
import type {Payment} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {Status} from '../common';
import {ledgerIcons} from './ledgerIcons';

export function getPaymentPill({
  reversed,
  reversedPaymentId,
}: Payment): Status | undefined {
  if (reversedPaymentId) {
    return {label: 'Reversal', tone: 'red'};
  }
  return reversed ? {label: 'Reversed', tone: 'muted'} : undefined;
}

export function PaymentCard({item}: {item: Payment}) {
  const stack = useStack();
  const {money, day} = useWorkspace();
  return (
    <RowCard
      {...ledgerIcons[item.reversedPaymentId ? 'reversal' : 'payment']}
      title={item.debtorName}
      details={[day(item.paidOn), inWords(item.method), item.reference]}
      figure={money(item.amountMinor)}
      status={getPaymentPill(item)}
      onPress={() => stack.navigate('Payment', {id: item.id})}
    />
  );
}
