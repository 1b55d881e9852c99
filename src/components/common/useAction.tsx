import {useState} from 'react';
import {useIsOffline} from '../../store/hooks';
import {useTask} from '../../utils/feedback/useTask';
import {ConfirmSheet} from './ConfirmSheet';

export interface ActionOptions {
  label: string;
  onPress(): Promise<unknown>;
  /** Asked first, where the action cannot be undone. `confirmLabel` defaults to `label`. */
  confirm?: {
    title: string;
    message: string;
    confirmLabel?: string;
    danger?: boolean;
  };
  /** The toast on success. */
  done?: string;
  disabled?: boolean;
}

/** The state of a control that calls the server: once at a time, never offline, failures shown. */
export function useAction({
  label,
  onPress,
  confirm,
  done,
  disabled,
}: ActionOptions) {
  const isOffline = useIsOffline();
  const {run, isBusy} = useTask();
  const [isConfirming, setConfirming] = useState(false);
  const runAction = () => run(onPress, done);
  return {
    controlProps: {
      busy: isBusy,
      disabled: disabled || isOffline || isBusy,
      onPress: confirm ? () => setConfirming(true) : runAction,
    },
    confirmSheet: confirm && isConfirming && (
      <ConfirmSheet
        confirmLabel={label}
        {...confirm}
        onConfirm={runAction}
        onClose={() => setConfirming(false)}
      />
    ),
  };
}
