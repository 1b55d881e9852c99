import {useOpen} from '../../navigator/navigation';
import type {Destination} from '../../navigator/navigation';
import {useIsOffline} from '../../store/hooks';
import {Button} from './Button';
import type {ButtonProps} from './Button';

interface Props extends Omit<ButtonProps, 'onPress' | 'disabled'> {
  to: Destination;
}

/** Opens a form screen. Disabled offline, where the form could not be saved. */
export function FormButton({to, ...button}: Props) {
  const open = useOpen();
  return (
    <Button {...button} disabled={useIsOffline()} onPress={() => open(to)} />
  );
}
