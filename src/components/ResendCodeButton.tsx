import {useState} from 'react';
import {useNow} from '../utils/time/useNow';
import {ActionButton, Text} from './common';

interface Props {
  waitSeconds: number;
  onResend(): Promise<{retryAfterSeconds: number}>;
}

const inSeconds = (seconds: number) => Date.now() + seconds * 1000;

export function ResendCodeButton({waitSeconds, onResend}: Props) {
  const [readyAt, setReadyAt] = useState(() => inSeconds(waitSeconds));
  const left = Math.ceil((readyAt - useNow(500).getTime()) / 1000);
  if (left > 0) {
    return (
      <Text tone="muted" className="py-3 text-center">
        Send a new code in {left} s
      </Text>
    );
  }
  return (
    <ActionButton
      look="link"
      label="Send a new code"
      done="A new code is on its way"
      onPress={async () =>
        setReadyAt(inSeconds((await onResend()).retryAfterSeconds))
      }
    />
  );
}
