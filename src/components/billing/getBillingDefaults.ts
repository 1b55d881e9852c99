import {
  DEFAULT_DAYS_TO_PAY,
  getMonthPeriod,
  shiftDay,
} from '@hallkeep/contract';

/** The initial period and due date of a form that creates invoices. */
export const getBillingDefaults = (today: string) => ({
  period: getMonthPeriod(today),
  dueDate: shiftDay(today, DEFAULT_DAYS_TO_PAY),
});
