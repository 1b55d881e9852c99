import {formatPeriod, inWords} from '@hallkeep/contract';
import type {StatementLine} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import {ledgerIcons} from './ledgerIcons';

export function StatementLineCard({item}: {item: StatementLine}) {
  const stack = useStack();
  const {money, day} = useWorkspace();
  const isInvoice = item.kind === 'invoice';
  return (
    <RowCard
      {...ledgerIcons[item.kind]}
      title={isInvoice ? item.feeType : inWords(item.kind)}
      details={[day(item.day), `for ${formatPeriod(item.period, item.day)}`]}
      figure={money(item.amountMinor)}
      status={{label: `Bal. ${money(item.balanceMinor)}`, tone: 'muted'}}
      onPress={() =>
        stack.navigate(isInvoice ? 'Invoice' : 'Payment', {
          id: item.id,
        })
      }
    />
  );
}
