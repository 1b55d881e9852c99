import {DEFAULT_DAYS_TO_PAY, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {feeSchedules, listFeeMembers, listFeeSchedules} from './queries';
import {setFeeAssignments} from './setFeeAssignments';
import {updateFeeSchedule} from './updateFeeSchedule';

export const feesDomain: Domain = {
  handlers: [
    handle(routes.listFeeSchedules, (scope, {query}) =>
      listFeeSchedules(scope, query),
    ),

    handle(routes.getFeeSchedule, (scope, {id}) => feeSchedules.get(scope, id)),

    handle(routes.createFeeSchedule, (tx, {body}) => {
      if (tx.workspace.module !== 'org') {
        throw refused('Only an organisation has fee schedules.');
      }
      return feeSchedules.insert(tx, {daysToPay: DEFAULT_DAYS_TO_PAY, ...body});
    }),

    handle(routes.updateFeeSchedule, (tx, {id, body}) =>
      updateFeeSchedule(tx, id, body),
    ),

    handle(routes.listFeeMembers, (scope, {id, query}) =>
      listFeeMembers(scope, id, query),
    ),

    handle(routes.setFeeAssignments, (tx, {id, body}) =>
      setFeeAssignments(tx, id, body),
    ),
  ],
};
