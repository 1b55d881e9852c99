import {useState} from 'react';
import {useNow} from '../utils/time/useNow';
import {ActionButton} from './common';

interface Props {
  waitSeconds: number;
  onResend(): Promise<{retryAfterSeconds: number}>;
}

const inSeconds = (seconds: number) => Date.now() + seconds * 1000;

export function ResendCodeButton({waitSeconds, onResend}: Props) {
  const [readyAt, setReadyAt] = useState(() => inSeconds(waitSeconds));
  const left = Math.ceil((readyAt - useNow(500).getTime()) / 1000);
  return (
    <ActionButton
      look="link"
      label={left > 0 ? `Send a new code in ${left} s` : 'Send a new code'}
      disabled={left > 0}
      done="A new code is on its way"
      onPress={async () =>
        setReadyAt(inSeconds((await onResend()).retryAfterSeconds))
      }
    />
  );
}
