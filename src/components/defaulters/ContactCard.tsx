import {Linking} from 'react-native';
import type {InvoiceContact} from '@hallkeep/contract';
import {toast} from '../../utils/feedback/toast';
import {Avatar, IconButton, RowCard} from '../common';

const openDialer = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    toast.failed('This device cannot make calls.'),
  );

export function ContactCard({item}: {item: InvoiceContact}) {
  const {name, phone, email} = item;
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={name}
      details={[phone, email ?? 'No e-mail address']}
      trailing={
        phone && (
          <IconButton
            icon="phone"
            tone="purple"
            label={`Call ${name}`}
            onPress={() => openDialer(phone)}
          />
        )
      }
    />
  );
}
