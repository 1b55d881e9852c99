import {routes} from '@hallkeep/contract';
import {feeSchedules} from '../fees/queries';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {
  billFeeScheduleJob,
  enqueueAutomaticBillingJob,
} from './automaticBilling';
import {billFeeSchedule} from './billFeeSchedule';
import {billLateCharges} from './billLateCharges';
import {billUnits} from './billUnits';
import {billingRuns, listBillingRuns} from './queries';
import {updateBillingRun} from './updateBillingRun';
import {voidBillingRun} from './voidBillingRun';

export const billingRunsDomain: Domain = {
  jobs: [billFeeScheduleJob, enqueueAutomaticBillingJob],
  handlers: [
    handle(routes.listBillingRuns, (scope, {query}) =>
      listBillingRuns(scope, query),
    ),

    handle(routes.getBillingRun, (scope, {id}) => billingRuns.get(scope, id)),

    handle(routes.createBillingRun, async (tx, {body}) => {
      const {feeScheduleId, period, dueDate, preview} = body;
      if (!feeScheduleId) {
        return billUnits(tx, body);
      }
      const schedule = await feeSchedules.lock(tx, feeScheduleId);
      return billFeeSchedule(tx, schedule, {
        period,
        dueDate,
        preview,
        automatic: false,
      });
    }),

    handle(routes.updateBillingRun, (tx, {id, body}) =>
      updateBillingRun(tx, id, body),
    ),

    handle(routes.createLateChargeRun, (tx, {body}) =>
      billLateCharges(tx, body),
    ),

    handle(routes.voidBillingRun, (tx, {id, body}) =>
      voidBillingRun(tx, id, body.reason),
    ),
  ],
};
