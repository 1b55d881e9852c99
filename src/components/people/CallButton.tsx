import {Linking} from 'react-native';
import {toast} from '../../utils/feedback/toast';
import {IconButton} from '../common';

export function CallButton({name, phone}: {name: string; phone: string}) {
  const openDialer = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast.failed('This device cannot make calls.'),
    );
  return (
    <IconButton
      icon="phone"
      tone="purple"
      label={`Call ${name}`}
      onPress={openDialer}
    />
  );
}
