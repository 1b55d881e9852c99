import {countOf, getQuorumCount, isQuorumMet} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, Card, Notice, Section, Text} from '../common';
import {TurnoutBar} from './TurnoutBar';

export function TurnoutSection({poll}: {poll: Poll}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const hasChoices = poll.status === 'closed' && !poll.anonymous;
  const hasQuorum = isQuorumMet(poll);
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
        {poll.quorumPercent !== null && (
          <Notice
            tone={hasQuorum ? 'green' : 'yellow'}
            message={`Quorum of ${countOf(getQuorumCount(poll), 'ballot')} ${hasQuorum ? 'met' : 'not met'}`}
          />
        )}
        {poll.status === 'open' && (
          <Text size={14} tone="muted">
            Nobody sees the counts until voting closes.
          </Text>
        )}
      </Card>
    </Section>
  );
}
