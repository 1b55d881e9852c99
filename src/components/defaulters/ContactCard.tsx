import type {InvoiceContact} from '@hallkeep/contract';
import {Avatar, RowCard} from '../common';
import {CallButton} from '../people/CallButton';

export function ContactCard({item}: {item: InvoiceContact}) {
  const {name, phone, email} = item;
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={name}
      details={[phone, email ?? 'No e-mail address']}
      trailing={phone && <CallButton name={name} phone={phone} />}
    />
  );
}
