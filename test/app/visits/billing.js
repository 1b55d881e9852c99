import {feeScheduleRecord} from '@hallkeep/contract';
import {example} from '../support/examples';

const orgVisit = {module: 'org'};

export const FeeMemberList = orgVisit;
export const FeeSchedule = orgVisit;
export const FeeScheduleForm = orgVisit;
export const FeeScheduleList = orgVisit;
export const FeeRunForm = {
  ...orgVisit,
  params: {schedule: example(feeScheduleRecord)},
};
