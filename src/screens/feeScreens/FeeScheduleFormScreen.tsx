import {DEFAULT_DAYS_TO_PAY, feeCycles, routes} from '@hallkeep/contract';
import type {FeeSchedule} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {cycleLabels} from '../../components/fees/FeeScheduleCard';
import {
  CheckField,
  ChoiceField,
  MoneyField,
  NumberField,
  TextField,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

const cycleOptions = feeCycles.map(value => ({
  value,
  label: cycleLabels[value],
}));

const payerOptions = [
  {
    value: true,
    label: 'All members',
    hint: 'Every active member, including those who join later.',
  },
  {
    value: false,
    label: 'Chosen members',
    hint: 'You choose them after saving.',
  },
];

const newScheduleDefaults = {
  cycle: 'annual',
  appliesToAll: true,
  daysToPay: DEFAULT_DAYS_TO_PAY,
} as const;

export function FeeScheduleFormScreen({
  route,
}: ScreenProps<{schedule: FeeSchedule} | undefined>) {
  const schedule = route.params?.schedule;
  const stack = useStack();
  const saveSchedule = useSave(
    routes.createFeeSchedule,
    routes.updateFeeSchedule,
    schedule,
  );
  return (
    <FormPage
      title={schedule ? 'Edit fee' : 'New fee'}
      schema={routes.createFeeSchedule.body}
      initial={schedule ?? newScheduleDefaults}
      onSubmit={saveSchedule}
      onSaved={
        schedule ? undefined : ({id}) => stack.replace('FeeSchedule', {id})
      }
      done="Fee saved">
      <Card>
        <TextField
          name="name"
          label="Name"
          placeholder="Membership"
          autoFocus={!schedule}
        />
        <MoneyField
          name="amountMinor"
          label="Amount"
          hint={schedule && 'A change applies to future invoices only.'}
        />
        <ChoiceField name="cycle" label="Charged" options={cycleOptions} />
        <ChoiceField
          name="appliesToAll"
          label="Paid by"
          options={payerOptions}
        />
      </Card>
      <Card>
        <NumberField name="daysToPay" label="Days to pay" />
        <CheckField
          name="autoBill"
          label="Bill automatically"
          hint="Within the hour for anyone not yet billed, then at the start of each cycle."
        />
      </Card>
    </FormPage>
  );
}
