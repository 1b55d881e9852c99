import {billingBookChecks} from '../billing/bookChecks';
import {catalogueBookChecks} from '../catalogue/bookChecks';
import {incidentBookChecks} from '../incidents/bookChecks';
import {loyaltyBookChecks} from '../loyalty/bookChecks';
import {orderBookChecks} from '../orders/bookChecks';

export const allBookChecks = [
  ...billingBookChecks,
  ...incidentBookChecks,
  ...orderBookChecks,
  ...loyaltyBookChecks,
  ...catalogueBookChecks,
];
