import type {InferType} from 'yup';
import {formatAgeingBand} from '../billing';
import {is} from '../wire';

/** The quantities that reports show. A name that ends in `Minor` is money. */
export const measureLabels = {
  collectedMinor: 'Collected',
  billedMinor: 'Billed',
  reversedMinor: 'Reversed',
  paymentCount: 'Payments',

  outstandingMinor: 'Owed',
  overdueMinor: 'Overdue',
  notDueMinor: 'Not yet due',
  overdue1To30Minor: formatAgeingBand('1-30'),
  overdue31To60Minor: formatAgeingBand('31-60'),
  overdue61To90Minor: formatAgeingBand('61-90'),
  overdueOver90Minor: formatAgeingBand('90+'),
  defaulterCount: 'Debtors in arrears',

  salesMinor: 'Sales',
  completedOrders: 'Orders',
  refundedMinor: 'Refunded',
  discountMinor: 'Discounts',
  grossMinor: 'Before discounts',
  soldQuantity: 'Sold',

  closingPoints: 'Outstanding',
  openingPoints: 'At the start',
  addedPoints: 'Added',
  deductedPoints: 'Deducted',
  netPoints: 'Net change',

  netMembers: 'Net change',
  joinedMembers: 'Joined',
  departedMembers: 'Left',
  activeMembers: 'Active today',
};
export type Measure = keyof typeof measureLabels;

/** In display order. */
export type MeasureValues = Partial<Record<Measure, number>>;

export const listMeasures = (values: MeasureValues) =>
  Object.keys(values) as Measure[];

export const isMoneyMeasure = (measure: Measure): boolean =>
  measure.endsWith('Minor');

/** What the rows of a report's table are grouped by. */
export const dimensionLabels = {
  day: 'Day',
  month: 'Month',
  year: 'Year',
  method: 'Payment method',
  feeType: 'Fee type',
  age: 'Age',
  debtor: 'Debtor',
  item: 'Item',
  reason: 'Reason',
  status: 'Status today',
};
export type Dimension = keyof typeof dimensionLabels;

const reportRow = is.shape({
  /** In a table by day, month or year, a prefix of `YYYY-MM-DD`. */
  label: is.text.meta({examples: ['2025-05-18']}),
  /** The debtor or the catalogue item. */
  id: is.id.optional(),
  values: is.json<MeasureValues>(),
});
export type ReportRow = InferType<typeof reportRow>;

const reportTable = is.shape({
  dimension: is.oneOf(Object.keys(dimensionLabels) as Dimension[]),
  /** The first is the one to chart. */
  measures: is.listOf(is.oneOf(Object.keys(measureLabels) as Measure[])),
  rows: is.listOf(reportRow),
});
export type ReportTable = InferType<typeof reportTable>;

export const reportRecord = is.shape({
  from: is.day,
  to: is.day,
  figures: is.json<MeasureValues>(),
  /** Every day, month or year of the range. Null in a point-in-time report. */
  series: reportTable.nullable(),
  breakdowns: is.listOf(
    reportTable.shape({
      /** Rows that only the export has. */
      omittedRowCount: is.integer,
    }),
  ),
});
export type Report = InferType<typeof reportRecord>;
