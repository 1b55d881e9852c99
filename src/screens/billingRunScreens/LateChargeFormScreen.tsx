import {useState} from 'react';
import {
  LATE_PERCENT_DECIMAL_PLACES,
  field,
  lateChargeFields,
  latePercentField,
  routes,
} from '@hallkeep/contract';
import {getBillingDefaults} from '../../components/billing/getBillingDefaults';
import {RunFormPage} from '../../components/billingRuns/RunFormPage';
import {Chips} from '../../components/common';
import {MoneyField, NumberField} from '../../components/fields';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';

const flatSchema = field.shape({
  ...lateChargeFields,
  amountMinor: field.amount,
});
const percentSchema = field.shape({
  ...lateChargeFields,
  percent: latePercentField,
});

const basisOptions = [
  {value: false, label: 'Flat amount'},
  {value: true, label: 'Percentage'},
];

export function LateChargeFormScreen() {
  const {today} = useWorkspace();
  const [isPercent, setPercent] = useState(false);
  return (
    <RunFormPage
      title="Late charges"
      schema={isPercent ? percentSchema : flatSchema}
      initial={{...getBillingDefaults(today), minDaysOverdue: 1}}
      periodHint="An overdue invoice is charged once in each period."
      createRun={useWrite(routes.createLateChargeRun)}>
      <FieldFrame label="Charge">
        <Chips
          wrap
          label="Charge"
          options={basisOptions}
          value={isPercent}
          onPick={setPercent}
        />
      </FieldFrame>
      {isPercent ? (
        <NumberField
          name="percent"
          label="Percent of the overdue amount"
          places={LATE_PERCENT_DECIMAL_PLACES}
        />
      ) : (
        <MoneyField name="amountMinor" label="Amount per overdue invoice" />
      )}
      <NumberField name="minDaysOverdue" label="Days overdue, at least" />
    </RunFormPage>
  );
}
