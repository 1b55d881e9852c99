import {getCyclePeriod, routes, shiftDay} from '@hallkeep/contract';
import type {FeeSchedule} from '@hallkeep/contract';
import {RunFormPage} from '../../components/billingRuns/RunFormPage';
import {Facts} from '../../components/common';
import {formatPayers} from '../../components/fees/FeeScheduleCard';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';

export function FeeRunFormScreen({
  route,
}: ScreenProps<{schedule: FeeSchedule}>) {
  const {schedule} = route.params;
  const {money, today} = useWorkspace();
  return (
    <RunFormPage
      title="Run billing"
      schema={routes.createBillingRun.body}
      initial={{
        feeScheduleId: schedule.id,
        period: getCyclePeriod(schedule.cycle, today),
        dueDate: shiftDay(today, schedule.daysToPay),
      }}
      periodHint="Members who have been billed already are skipped."
      createRun={useWrite(routes.createBillingRun)}>
      <Facts
        of={{
          Fee: schedule.name,
          Amount: money(schedule.amountMinor),
          'Paid by': formatPayers(schedule),
        }}
      />
    </RunFormPage>
  );
}
