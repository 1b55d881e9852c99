import {capitalise, personNouns, routes} from '@hallkeep/contract';
import {getDebtorFields} from '../../components/billing/AccountSection';
import type {DebtorReference} from '../../components/billing/AccountSection';
import {getBillingDefaults} from '../../components/billing/getBillingDefaults';
import {PeriodField} from '../../components/billing/PeriodField';
import {Card} from '../../components/common';
import {
  DateField,
  MoneyField,
  RecordField,
  TextField,
  personSource,
  unitSource,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';

export function InvoiceFormScreen({
  route,
}: ScreenProps<{debtor: DebtorReference} | undefined>) {
  const debtor = route.params?.debtor;
  const stack = useStack();
  const {module, today} = useWorkspace();
  const createInvoice = useWrite(routes.createInvoice);
  const isForUnit = module === 'property' && debtor?.kind !== 'person';
  return (
    <FormPage
      title="New invoice"
      submitLabel="Create invoice"
      schema={routes.createInvoice.body}
      initial={{
        ...getBillingDefaults(today),
        ...(debtor && getDebtorFields(debtor)),
      }}
      onSubmit={body => createInvoice({body})}
      onSaved={({id}) => stack.replace('Invoice', {id})}
      done="Invoice created">
      <Card>
        {isForUnit ? (
          <RecordField
            name="unitId"
            label="Unit"
            source={unitSource}
            initialTitle={debtor?.name}
          />
        ) : (
          <RecordField
            name="personId"
            label={capitalise(personNouns[module])}
            source={personSource}
            initialTitle={debtor?.name}
          />
        )}
        <TextField
          name="feeType"
          label="Fee type"
          placeholder="What it is for"
        />
        <MoneyField name="amountMinor" label="Amount" />
      </Card>
      <Card>
        <PeriodField />
        <DateField name="dueDate" label="Due date" />
      </Card>
    </FormPage>
  );
}
