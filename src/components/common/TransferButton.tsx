import {useState} from 'react';
import type {OnProgress} from '../../device/Device';
import {ActionButton} from './ActionButton';
import type {ButtonProps} from './Button';
import {ProgressBar} from './ProgressBar';

interface Props extends Omit<ButtonProps, 'onPress'> {
  onTransfer(onProgress: OnProgress): Promise<unknown>;
}

/** A button that uploads or downloads a file, with a progress bar while it does. */
export function TransferButton({onTransfer, ...button}: Props) {
  const [progress, setProgress] = useState<number>();
  const startTransfer = () =>
    onTransfer(setProgress).finally(() => setProgress(undefined));
  return (
    <>
      <ActionButton {...button} onPress={startTransfer} />
      {progress !== undefined && (
        <ProgressBar label={button.label} fraction={progress} />
      )}
    </>
  );
}
