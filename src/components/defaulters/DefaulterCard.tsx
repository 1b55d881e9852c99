import {formatPeriod, getOutstandingMinor} from '@hallkeep/contract';
import type {Defaulter} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {getInvoicePill} from '../billing/getInvoicePill';
import {ButtonRow, RowCard, Text} from '../common';
import {FollowUpButton} from './FollowUpButton';
import {ReminderButton} from './ReminderButton';

export function DefaulterCard({item}: {item: Defaulter}) {
  const stack = useStack();
  const {can, money, instant, today} = useWorkspace();
  return (
    <RowCard
      title={item.debtorName}
      details={[formatPeriod(item.period, today), item.feeType]}
      figure={money(getOutstandingMinor(item))}
      status={getInvoicePill(item, today)}
      onPress={() => stack.navigate('Invoice', {id: item.id})}>
      {!!item.lastNote && (
        <Text size={14} numberOfLines={2}>
          “{item.lastNote}”
        </Text>
      )}
      {!!item.lastRemindedAt && (
        <Text size={12} tone="muted">
          Last reminder: {instant(item.lastRemindedAt)}
        </Text>
      )}
      {can('invoices:work') && (
        <ButtonRow>
          <FollowUpButton pill look="outline" invoiceId={item.id} />
          <ReminderButton pill invoiceId={item.id} />
        </ButtonRow>
      )}
    </RowCard>
  );
}
