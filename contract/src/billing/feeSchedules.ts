import type {InferType} from 'yup';
import {
  W,
  changesTo,
  field,
  filter,
  is,
  listQuery,
  pageOf,
  record,
} from '../wire';
import type {RouteTable} from '../wire';
import {invoiceFields} from './invoices';
import {getMonthPeriod, getYearPeriod} from './periods';

const MAX_ASSIGNMENTS_PER_REQUEST = 5000;

export const feeCycles = ['annual', 'monthly', 'once'] as const;
export type FeeCycle = (typeof feeCycles)[number];

/** The period of `cycle` that contains `day`. */
export const getCyclePeriod = (cycle: FeeCycle, day: string): string =>
  cycle === 'annual' ? getYearPeriod(day) : getMonthPeriod(day);

export const feeScheduleRecord = record({
  workspaceId: is.id,
  name: is.text,
  amountMinor: is.integer,
  cycle: is.oneOf(feeCycles),
  /** If true, the default, it bills every active member regardless of assignments. */
  appliesToAll: is.flag,
  assignedCount: is.integer,
  autoBill: is.flag,
  /** Days from the issue date to the due date. */
  daysToPay: is.integer,
  archived: is.flag,
});
export type FeeSchedule = InferType<typeof feeScheduleRecord>;

const feeMemberRecord = is.shape({
  /** The person's id. */
  id: is.id,
  name: is.text,
  email: is.text.nullable(),
  feeScheduleId: is.id,
  assigned: is.flag,
});
export type FeeMember = InferType<typeof feeMemberRecord>;

const feeScheduleFields = {
  name: invoiceFields.feeType,
  amountMinor: field.amount,
  cycle: field.oneOf(feeCycles),
  appliesToAll: field.flag.optional(),
  autoBill: field.flag.optional(),
  daysToPay: field.integer(0, 365).optional(),
};

export const feeScheduleRoutes = {
  listFeeSchedules: {
    method: 'GET',
    path: `${W}/fee-schedules`,
    summary:
      'List fee schedules by name; `personId` selects those that apply to a member',
    access: 'billing:read',
    topics: ['feeSchedules'],
    query: listQuery({
      archived: filter.flag,
      personId: filter.id,
      appliesToAll: filter.flag,
    }),
    reply: pageOf(feeScheduleRecord),
  },
  getFeeSchedule: {
    method: 'GET',
    path: `${W}/fee-schedules/:id`,
    summary: 'Read a fee schedule',
    access: 'billing:read',
    topics: ['feeSchedules'],
    reply: feeScheduleRecord,
  },
  createFeeSchedule: {
    method: 'POST',
    path: `${W}/fee-schedules`,
    summary: 'Add a fee schedule',
    access: 'billing:full',
    topics: ['feeSchedules'],
    body: field.shape(feeScheduleFields),
    reply: feeScheduleRecord,
  },
  updateFeeSchedule: {
    method: 'PATCH',
    path: `${W}/fee-schedules/:id`,
    summary: 'Change or archive a fee schedule',
    access: 'billing:full',
    topics: ['feeSchedules'],
    body: changesTo({...feeScheduleFields, archived: field.flag}),
    reply: feeScheduleRecord,
  },
  listFeeMembers: {
    method: 'GET',
    path: `${W}/fee-schedules/:id/members`,
    summary: 'List members by name, with whether the fee is assigned to each',
    access: 'billing:read',
    topics: ['feeSchedules', 'people'],
    query: listQuery({assigned: filter.flag}),
    reply: pageOf(feeMemberRecord),
  },
  setFeeAssignments: {
    method: 'POST',
    path: `${W}/fee-schedules/:id/members`,
    summary: 'Assign a fee to members, or unassign it',
    access: 'billing:full',
    topics: ['feeSchedules'],
    body: field.shape({
      personIds: field.listOf(field.id, MAX_ASSIGNMENTS_PER_REQUEST),
      assigned: field.flag,
    }),
    reply: feeScheduleRecord,
  },
} as const satisfies RouteTable;
