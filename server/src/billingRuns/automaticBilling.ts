import {getCyclePeriod, shiftDay} from '@hallkeep/contract';
import {feeSchedules} from '../fees/queries';
import {defineJob, enqueue} from '../platform/jobs/defineJob';
import {theServer} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';
import {billFeeSchedule} from './billFeeSchedule';

/** Bills a schedule's current period. Idempotent: billed members are skipped. */
export const billFeeScheduleJob = defineJob<{workspaceId: string; id: string}>({
  name: 'bill_fee_schedule',
  run: (services, {workspaceId, id}) =>
    writeIn(services, workspaceId, theServer, async tx => {
      const schedule = await feeSchedules.lock(tx, id);
      // The schedule may have changed since this job was enqueued.
      if (schedule.autoBill && !schedule.archived) {
        await billFeeSchedule(tx, schedule, {
          period: getCyclePeriod(schedule.cycle, tx.today),
          dueDate: shiftDay(tx.today, schedule.daysToPay),
          automatic: true,
        });
      }
    }),
});

/** Runs hourly because a period starts at a different hour in each time zone. */
export const enqueueAutomaticBillingJob = defineJob({
  name: 'enqueue_automatic_billing',
  schedule: '5 * * * *',
  async run(services) {
    const schedules = await services.db
      .selectFrom('feeSchedules')
      .select(['workspaceId', 'id'])
      .where(eb => eb.and({autoBill: true, archived: false}))
      .execute();
    await enqueue(services, billFeeScheduleJob, schedules);
  },
});
