import {useState} from 'react';
import {useIsOffline} from '../../store/hooks';
import {useTask} from '../../utils/feedback/useTask';
import {ConfirmSheet, IconButton} from '../common';

interface Props {
  /** The voucher's code or the badge's name. */
  name: string;
  personName: string;
  message: string;
  onRevoke(): Promise<unknown>;
}

export function RevokeButton({name, personName, message, onRevoke}: Props) {
  const isOffline = useIsOffline();
  const {run, isBusy} = useTask();
  const [isConfirming, setConfirming] = useState(false);
  const label = `Take back ${name} from ${personName}`;
  return (
    <>
      <IconButton
        icon="close-circle-outline"
        tone="muted"
        label={label}
        disabled={isOffline || isBusy}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          danger
          title={`${label}?`}
          message={message}
          confirmLabel="Take back"
          onConfirm={() => run(onRevoke, 'Taken back')}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
