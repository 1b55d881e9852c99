import {getQuorumCount} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, Card, Section, Text} from '../common';
import {QuorumNotice} from './QuorumNotice';
import {TurnoutBar} from './TurnoutBar';

export function TurnoutSection({poll}: {poll: Poll}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const hasChoices = poll.status === 'closed' && !poll.anonymous;
  return (
    <Section
      title="Turnout"
      action={
        can('polls:read') && (
          <Button
            look="link"
            label={hasChoices ? 'See votes' : 'See roll'}
            onPress={() => stack.navigate('PollVoterList', {id: poll.id})}
          />
        )
      }>
      <Card>
        <TurnoutBar poll={poll} />
        <QuorumNotice
          count={poll.voted}
          quorum={getQuorumCount(poll)}
          isFinal={poll.status === 'closed'}
        />
        {poll.status === 'open' && (
          <Text size={14} tone="muted">
            Nobody sees the counts until voting closes.
          </Text>
        )}
      </Card>
    </Section>
  );
}
