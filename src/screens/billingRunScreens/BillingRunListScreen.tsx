import {useState} from 'react';
import {routes} from '@hallkeep/contract';
import {BillingRunCard} from '../../components/billingRuns/BillingRunCard';
import {FeeScheduleSheet} from '../../components/fees/FeeScheduleSheet';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function BillingRunListScreen({
  route,
}: ScreenProps<{feeScheduleId: string} | undefined>) {
  const stack = useStack();
  const {can, module} = useWorkspace();
  const [isChoosingFee, setChoosingFee] = useState(false);
  return (
    <>
      <ListPage
        title="Billing runs"
        route={routes.listBillingRuns}
        input={{query: route.params}}
        searchHint="Fee type or year"
        Card={BillingRunCard}
        add={
          can('billing:full') && {
            label: 'Run billing',
            onPress: () =>
              module === 'org'
                ? setChoosingFee(true)
                : stack.navigate('UnitRunForm'),
          }
        }
        empty={{
          icon: 'playlist-plus',
          title: 'No billing runs yet',
          message:
            'A run bills everyone for a period at once. You see a preview first.',
        }}
      />
      {isChoosingFee && (
        <FeeScheduleSheet
          title="Choose the fee to bill"
          onPick={schedule => stack.navigate('FeeRunForm', {schedule})}
          onClose={() => setChoosingFee(false)}
        />
      )}
    </>
  );
}
