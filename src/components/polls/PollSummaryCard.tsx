import {View} from 'react-native';
import type {Poll} from '@hallkeep/contract';
import {Card, NumberedList, StatusPill, Text, archivedStatus} from '../common';
import {canVote, getPollPill} from './pollStatus';

export function PollSummaryCard({poll}: {poll: Poll}) {
  // The ballot and the result list the options themselves.
  const listsOptions = !canVote(poll) && poll.status !== 'closed';
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap gap-2">
        <StatusPill {...getPollPill(poll)} />
        <StatusPill
          tone="muted"
          label={poll.anonymous ? 'Anonymous' : 'Named vote'}
        />
        {poll.archived && <StatusPill {...archivedStatus} />}
      </View>
      <Text role="heading" size={20} weight="bold">
        {poll.question}
      </Text>
      {!!poll.description && (
        <Text selectable tone="muted">
          {poll.description}
        </Text>
      )}
      {listsOptions && (
        <NumberedList items={poll.options.map(({label}) => label)} />
      )}
    </Card>
  );
}
