import {countOf, routes} from '@hallkeep/contract';
import {AmountCard} from '../../components/billing/AmountCard';
import {BillingRunCard} from '../../components/billingRuns/BillingRunCard';
import {ArchiveButton, Facts, FormButton} from '../../components/common';
import {FeeMembersSection} from '../../components/fees/FeeMembersSection';
import {
  cycleLabels,
  formatPayers,
  getSchedulePill,
} from '../../components/fees/FeeScheduleCard';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

const RUN_LIMIT = 3;

export function FeeScheduleScreen({route}: ScreenProps<{id: string}>) {
  const feeScheduleId = route.params.id;
  const stack = useStack();
  const canManage = useWorkspace().can('billing:full');
  const updateSchedule = useWrite(routes.updateFeeSchedule);
  const reading = useRead(routes.getFeeSchedule, route.params);
  return (
    <RecordPage
      title="Fee"
      reading={reading}
      sections={
        <>
          {!reading.data?.appliesToAll && (
            <FeeMembersSection feeScheduleId={feeScheduleId} />
          )}
          <ListSection
            title="Billing runs"
            route={routes.listBillingRuns}
            input={{query: {feeScheduleId, limit: RUN_LIMIT}}}
            Card={BillingRunCard}
            empty="This fee has not been billed yet."
            onSeeAll={() => stack.navigate('BillingRunList', {feeScheduleId})}
          />
        </>
      }
      renderEnd={schedule =>
        canManage && (
          <ArchiveButton
            record={schedule}
            update={updateSchedule}
            effect="It will not be billed again. Its invoices stay."
          />
        )
      }
      onEdit={
        canManage && (schedule => stack.navigate('FeeScheduleForm', {schedule}))
      }>
      {schedule => (
        <>
          <AmountCard
            title={schedule.name}
            amountMinor={schedule.amountMinor}
            status={getSchedulePill(schedule)}>
            <Facts
              of={{
                Charged: cycleLabels[schedule.cycle],
                'Paid by': formatPayers(schedule),
                'Time to pay': countOf(schedule.daysToPay, 'day'),
              }}
            />
            {canManage && !schedule.archived && (
              <FormButton label="Run billing" to={['FeeRunForm', {schedule}]} />
            )}
          </AmountCard>
        </>
      )}
    </RecordPage>
  );
}
