import {billingRunRoutes} from './billingRuns';
import {debtorRoutes} from './debtors';
import {defaulterRoutes} from './defaulters';
import {feeScheduleRoutes} from './feeSchedules';
import {invoiceRoutes} from './invoices';
import {paymentRoutes} from './payments';
import {billingPdfRoutes} from './pdfs';

export const billingRoutes = {
  ...billingPdfRoutes,
  ...billingRunRoutes,
  ...debtorRoutes,
  ...defaulterRoutes,
  ...feeScheduleRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
};
