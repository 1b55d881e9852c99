import {View} from 'react-native';
import type {InvoiceDetail} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {MenuRow} from '../common';

export function InvoiceLinks({invoice}: {invoice: InvoiceDetail}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const {debtorId, debtorName, unitId, billingRunId, overdueInvoiceId} =
    invoice;
  return (
    <View className="gap-2">
      <MenuRow
        icon="text-box-outline"
        label="Statement"
        onPress={() => stack.navigate('Statement', {id: debtorId})}
      />
      {!!unitId && can('units:read') && (
        <MenuRow
          icon="home-city"
          label={`Unit ${debtorName}`}
          onPress={() => stack.navigate('Unit', {id: unitId})}
        />
      )}
      {!!overdueInvoiceId && (
        <MenuRow
          icon="clock-alert-outline"
          label="Invoice that was late"
          onPress={() => stack.push('Invoice', {id: overdueInvoiceId})}
        />
      )}
      {!!billingRunId && can('billing:read') && (
        <MenuRow
          icon="playlist-plus"
          label="Billing run"
          onPress={() => stack.navigate('BillingRun', {id: billingRunId})}
        />
      )}
    </View>
  );
}
