import {formatOptionLabels, getChosenOptions} from '@hallkeep/contract';
import type {OwnBallot, Poll} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Facts, RowCard} from '../common';
import {HashBox} from './HashBox';

const headings = {
  cast: {title: 'Your ballot is cast', icon: 'check', tone: 'green'},
  counted: {
    title: 'Your ballot is counted',
    icon: 'check-decagram',
    tone: 'green',
  },
  missing: {
    title: 'Your receipt is missing from the result',
    icon: 'alert-circle-outline',
    tone: 'red',
  },
} as const;

interface Props {
  poll: Poll;
  ballot: OwnBallot;
}

function getHeading({poll, ballot}: Props) {
  if (poll.status !== 'closed') {
    return headings.cast;
  }
  return ballot.isCounted ? headings.counted : headings.missing;
}

export function ReceiptCard({poll, ballot}: Props) {
  const {instant} = useWorkspace();
  const choices = ballot.optionIds && getChosenOptions(poll, ballot.optionIds);
  return (
    <RowCard {...getHeading({poll, ballot})} details={[instant(ballot.castAt)]}>
      {choices && (
        <Facts of={{'Your vote': formatOptionLabels(choices) || 'Abstained'}} />
      )}
      <HashBox label="Your receipt" hash={ballot.receipt} />
    </RowCard>
  );
}
