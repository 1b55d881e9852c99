import {useState} from 'react';
import {routes} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {IconButton} from '../common';
import {RecordSheet, TextField} from '../fields';
import {PickedField} from '../fields/PickedField';
import {activeCustomerSource} from '../loyalty/loyaltySources';
import {FormSheet} from '../pages';
import {useCart} from './useCart';

function AddCustomerButton({onSaved}: {onSaved(person: Person): void}) {
  const createPerson = useWrite(routes.createPerson);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        filled
        icon="account-plus"
        label="Add a customer"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title="New customer"
          submitLabel="Add to sale"
          schema={routes.createPerson.body}
          onSubmit={body => createPerson({body})}
          onSaved={onSaved}
          onClose={() => setOpen(false)}>
          <TextField autoFocus name="name" label="Name" kind="name" />
          <TextField name="phone" label="Phone" kind="phone" />
        </FormSheet>
      )}
    </>
  );
}

export function CustomerPicker() {
  const {customer, setCustomer} = useCart();
  return (
    <PickedField
      optional
      label="Customer"
      icon="account-search"
      placeholder="Find by phone or name"
      text={customer?.name}
      hint={
        (customer && activeCustomerSource.describe(customer).detail) ??
        undefined
      }
      onClear={() => setCustomer(undefined)}>
      {close => (
        <RecordSheet
          {...activeCustomerSource}
          title="Customer"
          action={
            <AddCustomerButton
              onSaved={person => {
                close();
                setCustomer(person);
              }}
            />
          }
          onPick={setCustomer}
          onClose={close}
        />
      )}
    </PickedField>
  );
}
