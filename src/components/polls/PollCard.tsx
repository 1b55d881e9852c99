import {describeOutcome} from '@hallkeep/contract';
import type {Poll, PollStatus} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, Text} from '../common';
import {getPollPill} from './pollStatus';
import {TurnoutBar} from './TurnoutBar';

export function PollCard({item: poll}: {item: Poll}) {
  const stack = useStack();
  const {instant} = useWorkspace();
  const timeLabels: Record<PollStatus, string> = {
    draft: 'Not scheduled',
    scheduled: `Opens ${instant(poll.opensAt)}`,
    open: `Closes ${instant(poll.closesAt)}`,
    closed: instant(poll.closesAt),
  };
  return (
    <RowCard
      icon="vote"
      title={poll.question}
      details={[timeLabels[poll.status]]}
      status={getPollPill(poll)}
      onPress={() => stack.navigate('Poll', {id: poll.id})}>
      {poll.status === 'open' && <TurnoutBar poll={poll} />}
      {poll.status === 'closed' && (
        <Text size={14} weight="semibold" numberOfLines={3}>
          {describeOutcome(poll)}
        </Text>
      )}
    </RowCard>
  );
}
