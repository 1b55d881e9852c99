import type {InferType} from 'yup';
import {
  W,
  changesTo,
  field,
  filter,
  is,
  listQuery,
  pageOf,
  reasonBody,
  record,
  requireExactlyOne,
} from '../wire';
import type {RouteTable} from '../wire';
import {invoiceFields, invoiceRecord} from './invoices';
import {periodValue} from './periods';

export const RATE_DECIMAL_PLACES = 6;
export const LATE_PERCENT_DECIMAL_PLACES = 2;
export const LATE_CHARGE_FEE_TYPE = 'Late charge';

const RATE_PATTERN = new RegExp(
  `^\\d{1,12}(\\.\\d{1,${RATE_DECIMAL_PLACES}})?$`,
);

export const billingRunKinds = [
  'units',
  'fee_schedule',
  'late_charges',
] as const;

const billingRunRecord = record({
  kind: is.oneOf(billingRunKinds),
  period: periodValue,
  feeType: is.text,
  dueDate: is.day,
  amountMinor: is.integer.nullable(),
  ratePerSqm: is.text.nullable(),
  percent: is.number.nullable(),
  feeScheduleId: is.id.nullable(),
  automatic: is.flag,
  created: is.integer,
  skipped: is.integer,
  /** Excludes void invoices. */
  totalMinor: is.integer,
  voidReason: is.text.nullable(),
});
export type BillingRun = InferType<typeof billingRunRecord>;

const billingRunDetailRecord = billingRunRecord.shape({
  /** Names of the debtors whose charge was zero, such as units without an area. */
  unbillable: is.listOf(is.text),
});
export type BillingRunDetail = InferType<typeof billingRunDetailRecord>;

/** A preview is not stored, so it has no `id`, `version` or `createdAt`. */
const billingRunResult = billingRunDetailRecord.shape({
  id: is.id.optional(),
  version: is.integer.optional(),
  createdAt: is.instant.optional(),
  firstCharges: is.listOf(invoiceRecord.pick(['debtorName', 'amountMinor'])),
});
export type BillingRunResult = InferType<typeof billingRunResult>;

export const billingRunFields = {
  period: invoiceFields.period,
  dueDate: invoiceFields.dueDate,
  preview: field.flag.optional(),
};

/** A decimal string in major units. */
export const ratePerSqmField = field
  .text(40)
  .matches(RATE_PATTERN, 'Enter a rate such as 2.35.')
  .matches(/[1-9]/, 'The rate must be more than zero.')
  .required('Enter a rate.');

export const latePercentField = field
  .decimal(100, LATE_PERCENT_DECIMAL_PLACES)
  .moreThan(0, 'The percentage must be more than zero.');

export const lateChargeFields = {
  ...billingRunFields,
  minDaysOverdue: field.integer(1, 3650).optional(),
};

const createAmountField = (alternatives: string[]) =>
  field.amount
    .notRequired()
    .test(
      requireExactlyOne(['amountMinor', ...alternatives], 'Enter an amount.'),
    );

export const billingRunRoutes = {
  listBillingRuns: {
    method: 'GET',
    path: `${W}/billing-runs`,
    summary: 'List billing runs, newest first',
    access: 'billing:read',
    topics: ['invoices'],
    query: listQuery({feeScheduleId: filter.id}),
    reply: pageOf(billingRunRecord),
  },
  getBillingRun: {
    method: 'GET',
    path: `${W}/billing-runs/:id`,
    summary: 'Read a billing run',
    access: 'billing:read',
    topics: ['invoices'],
    reply: billingRunDetailRecord,
  },
  createBillingRun: {
    method: 'POST',
    path: `${W}/billing-runs`,
    summary:
      'Run billing; it bills all units, or the members of a fee schedule',
    access: 'billing:full',
    topics: ['invoices'],
    body: field.shape({
      ...billingRunFields,
      feeType: invoiceFields.feeType
        .notRequired()
        .test('requiredForUnits', 'This is required.', (feeType, {parent}) =>
          Boolean(feeType || parent.feeScheduleId),
        ),
      amountMinor: createAmountField(['ratePerSqm', 'feeScheduleId']),
      ratePerSqm: ratePerSqmField.notRequired(),
      feeScheduleId: field.id.notRequired(),
    }),
    reply: billingRunResult,
  },
  updateBillingRun: {
    method: 'PATCH',
    path: `${W}/billing-runs/:id`,
    summary: 'Change the due date of a billing run; its open invoices follow',
    access: 'billing:full',
    topics: ['invoices'],
    body: changesTo({dueDate: invoiceFields.dueDate}),
    reply: billingRunDetailRecord,
  },
  createLateChargeRun: {
    method: 'POST',
    path: `${W}/late-charge-runs`,
    summary:
      'Add late charges; each overdue invoice is charged once per period',
    access: 'billing:full',
    topics: ['invoices'],
    body: field.shape({
      ...lateChargeFields,
      amountMinor: createAmountField(['percent']),
      percent: latePercentField.notRequired(),
    }),
    reply: billingRunResult,
  },
  voidBillingRun: {
    method: 'POST',
    path: `${W}/billing-runs/:id/void`,
    summary: 'Void a billing run; invoices that have payments are kept',
    access: 'billing:full',
    topics: ['invoices'],
    body: reasonBody,
    reply: billingRunDetailRecord.shape({
      voidedCount: is.integer,
      keptInvoices: is.listOf(
        invoiceRecord.pick(['id', 'number', 'debtorName']),
      ),
    }),
  },
} as const satisfies RouteTable;
