import {useState} from 'react';
import {
  RATE_DECIMAL_PLACES,
  billingRunFields,
  currencySymbol,
  field,
  invoiceFields,
  ratePerSqmField,
  routes,
} from '@hallkeep/contract';
import type {BillingRun} from '@hallkeep/contract';
import {getBillingDefaults} from '../../components/billing/getBillingDefaults';
import {formatRate} from '../../components/billingRuns/formatRate';
import {RunFormPage} from '../../components/billingRuns/RunFormPage';
import {Chips} from '../../components/common';
import {DecimalField, MoneyField, TextField} from '../../components/fields';
import {FieldFrame} from '../../components/fields/FieldFrame';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';

const baseSchema = field.shape({
  ...billingRunFields,
  feeType: invoiceFields.feeType,
});
const perUnitSchema = baseSchema.shape({amountMinor: field.amount});
const perAreaSchema = baseSchema.shape({ratePerSqm: ratePerSqmField});

const basisOptions = [
  {value: false, label: 'Per unit'},
  {value: true, label: 'Per area'},
];

export function UnitRunFormScreen({
  route,
}: ScreenProps<{template: BillingRun} | undefined>) {
  const template = route.params?.template;
  const {currency, today} = useWorkspace();
  const [isPerArea, setPerArea] = useState(Boolean(template?.ratePerSqm));
  const {period, dueDate} = getBillingDefaults(today);
  return (
    <RunFormPage
      title="Run billing"
      schema={isPerArea ? perAreaSchema : perUnitSchema}
      initial={{feeType: 'Maintenance', period, ...template, dueDate}}
      periodHint="Units already billed this fee for the period are skipped."
      createRun={useWrite(routes.createBillingRun)}>
      <TextField name="feeType" label="Fee type" />
      <FieldFrame label="Charge">
        <Chips
          wrap
          label="Charge"
          options={basisOptions}
          value={isPerArea}
          onPick={setPerArea}
        />
      </FieldFrame>
      {isPerArea ? (
        <DecimalField<string>
          name="ratePerSqm"
          label="Rate per m²"
          places={RATE_DECIMAL_PLACES}
          prefix={currencySymbol(currency)}
          toValue={String}
          toDecimal={String}
          echo={rate => `${formatRate(rate, currency)} per m²`}
        />
      ) : (
        <MoneyField name="amountMinor" label="Amount per unit" />
      )}
    </RunFormPage>
  );
}
