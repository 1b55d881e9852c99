import {countOf, formatNumber, formatPeriod} from '@hallkeep/contract';
import type {BillingRun} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {Status} from '../common';

export function getRunPill({
  voidReason,
  automatic,
}: BillingRun): Status | undefined {
  if (voidReason) {
    return {label: 'Void', tone: 'muted'};
  }
  return automatic ? {label: 'Automatic', tone: 'purple'} : undefined;
}

export function BillingRunCard({item}: {item: BillingRun}) {
  const stack = useStack();
  const {money, today} = useWorkspace();
  return (
    <RowCard
      icon="playlist-plus"
      title={item.feeType}
      details={[
        formatPeriod(item.period, today),
        item.skipped > 0 && `${formatNumber(item.skipped)} skipped`,
      ]}
      figure={money(item.totalMinor)}
      status={
        getRunPill(item) ?? {
          label: countOf(item.created, 'invoice'),
          tone: 'blue',
        }
      }
      onPress={() =>
        stack.navigate('BillingRun', {
          id: item.id,
          isVoid: item.voidReason !== null,
        })
      }
    />
  );
}
