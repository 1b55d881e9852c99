import {describeTurnout} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {BarRow} from '../common';

export function TurnoutBar({poll}: {poll: Poll}) {
  const {voted, eligible} = poll;
  // Rounded down, so that 100% is shown only when everyone has voted.
  const percent = eligible === 0 ? 0 : Math.floor((voted * 100) / eligible);
  return (
    <BarRow
      label={describeTurnout(poll)}
      figure={`${percent}%`}
      fraction={percent / 100}
    />
  );
}
