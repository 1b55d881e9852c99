import {useState} from 'react';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useIsOffline} from '../../store/hooks';
import {Button} from './Button';
import type {ButtonProps} from './Button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  children(close: () => void): ReactNode;
}

/** A button that opens a sheet in which something is written. */
export function SheetButton({children, ...button}: Props) {
  const isOffline = useIsOffline();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        {...button}
        disabled={isOffline || button.disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
