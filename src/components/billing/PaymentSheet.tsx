import {paymentMethods} from '@hallkeep/contract';
import type {routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {optionsOf} from '../common';
import {ChoiceField, DateField, MoneyField, TextField} from '../fields';
import {FormSheet} from '../pages';

export interface PaymentTarget {
  route: typeof routes.recordPayment | typeof routes.recordLumpSum;
  /** The id of the invoice or the debtor, depending on `route`. */
  id: string;
  name: string;
  outstandingMinor: number;
  amountHint?: string;
}

export function PaymentSheet({
  route,
  id,
  name,
  outstandingMinor,
  amountHint,
  onClose,
}: PaymentTarget & {onClose(): void}) {
  const {money, today} = useWorkspace();
  const recordPayment = useWrite(route);
  return (
    <FormSheet
      title="Record payment"
      subtitle={`${name} · ${money(outstandingMinor)} left`}
      schema={route.body}
      initial={{
        amountMinor: outstandingMinor,
        method: 'transfer',
        paidAt: today,
      }}
      onSubmit={body => recordPayment({id, body})}
      done="Payment recorded"
      onClose={onClose}>
      <MoneyField name="amountMinor" label="Amount" hint={amountHint} />
      <ChoiceField
        name="method"
        label="Method"
        options={optionsOf(paymentMethods)}
      />
      <DateField name="paidAt" label="Date" max={today} />
      <TextField
        name="reference"
        label="Reference"
        kind="code"
        placeholder="Optional"
      />
    </FormSheet>
  );
}
