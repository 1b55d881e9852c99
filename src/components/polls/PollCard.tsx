import {View} from 'react-native';
import {describeOutcome} from '@hallkeep/contract';
import type {Poll, PollStatus} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, Icon, StatusPill, Text} from '../common';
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
    <Card
      className="gap-2 p-4"
      onPress={() =>
        stack.navigate('Poll', {id: poll.id, status: poll.status})
      }>
      <Text weight="bold" numberOfLines={3}>
        {poll.question}
      </Text>
      <View className="flex-row items-center gap-2">
        <StatusPill {...getPollPill(poll)} />
        <Text size={14} tone="muted" className="flex-1">
          {timeLabels[poll.status]}
        </Text>
        <Icon name="chevron-right" />
      </View>
      {poll.status === 'open' && <TurnoutBar poll={poll} />}
      {poll.status === 'closed' && (
        <Text size={14} weight="semibold" tone="purple" numberOfLines={3}>
          {describeOutcome(poll)}
        </Text>
      )}
    </Card>
  );
}
