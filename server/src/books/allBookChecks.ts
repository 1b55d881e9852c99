import {billingBookChecks} from '../billing/bookChecks';
import {catalogueBookChecks} from '../catalogue/bookChecks';
import {loyaltyBookChecks} from '../loyalty/bookChecks';
import {orderBookChecks} from '../orders/bookChecks';

export const allBookChecks = [
  ...billingBookChecks,
  ...orderBookChecks,
  ...loyaltyBookChecks,
  ...catalogueBookChecks,
];
