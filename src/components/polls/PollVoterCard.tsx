import {formatOptionLabels} from '@hallkeep/contract';
import type {PollVoter} from '@hallkeep/contract';
import {Avatar, RowCard} from '../common';

function describeVote({choices}: PollVoter) {
  if (choices === null) {
    return 'Did not vote';
  }
  return choices && (formatOptionLabels(choices) || 'Abstained');
}

export function PollVoterCard({item}: {item: PollVoter}) {
  return (
    <RowCard
      leading={<Avatar name={item.name} />}
      title={item.name}
      details={[describeVote(item)]}
    />
  );
}
