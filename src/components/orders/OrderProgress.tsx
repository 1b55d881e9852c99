import {orderStatuses} from '@hallkeep/contract';
import type {Order} from '@hallkeep/contract';
import {ProgressSteps} from '../common';

const steps = [
  {label: 'Placed', icon: 'cart'},
  {label: 'Accepted', icon: 'check'},
  {label: 'Ready', icon: 'package-variant'},
  {label: 'Completed', icon: 'flag-checkered'},
] as const;

export function OrderProgress({status}: Pick<Order, 'status'>) {
  if (status === 'cancelled') {
    return null;
  }
  return (
    <ProgressSteps steps={steps} reached={orderStatuses.indexOf(status) + 1} />
  );
}
