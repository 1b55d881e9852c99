import {useState} from 'react';
import {useIsOffline} from '../../store/hooks';
import {useTask} from '../../utils/feedback/useTask';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import {ConfirmSheet} from './ConfirmSheet';

interface Props extends ButtonProps {
  onPress(): Promise<unknown>;
  /** Asked first, where the action cannot be undone. */
  confirm?: {title: string; message: string};
  /** The toast on success. */
  done?: string;
}

/** A button that calls the server: once at a time, never offline, failures shown. */
export function ActionButton({onPress, confirm, done, ...button}: Props) {
  const isOffline = useIsOffline();
  const {run, isBusy} = useTask();
  const [isAsking, setAsking] = useState(false);
  const act = () => run(onPress, done);
  return (
    <>
      <Button
        {...button}
        busy={isBusy}
        disabled={isOffline || button.disabled}
        onPress={confirm ? () => setAsking(true) : act}
      />
      {confirm && isAsking && (
        <ConfirmSheet
          {...confirm}
          confirmLabel={button.label}
          danger={button.look === 'danger'}
          onConfirm={act}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
