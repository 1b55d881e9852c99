import {routes} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {useEdit} from '../../store/queries';
import {DateField} from '../fields';
import {FormSheet} from '../pages';

interface Props {
  invoice: Invoice;
  onClose(): void;
}

export function DueDateSheet({invoice, onClose}: Props) {
  const updateInvoice = useEdit(routes.updateInvoice, invoice);
  return (
    <FormSheet
      title="Change due date"
      submitLabel="Save"
      schema={routes.updateInvoice.body}
      initial={invoice}
      onSubmit={updateInvoice}
      done="Due date changed"
      onClose={onClose}>
      <DateField name="dueDate" label="Due date" />
    </FormSheet>
  );
}
