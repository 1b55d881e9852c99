import {View} from 'react-native';
import {formatAge} from '@hallkeep/contract';
import type {Thread} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {Avatar, Card, StatusPill, Text} from '../common';

export function ThreadCard({item}: {item: Thread}) {
  const {personName, unitLabels, lastMessageAt, unreadCount} = item;
  const stack = useStack();
  const {zone} = useWorkspace();
  const now = useNow();
  const isUnread = unreadCount > 0;
  return (
    <Card
      className="flex-row items-center gap-3 px-4 py-3.5"
      onPress={() => stack.navigate('Thread', {id: item.id})}>
      <Avatar name={personName} />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {unitLabels ? `${personName} · ${unitLabels}` : personName}
        </Text>
        <Text
          size={14}
          weight={isUnread ? 'semibold' : 'regular'}
          tone={isUnread ? 'ink' : 'muted'}
          numberOfLines={2}>
          {item.lastSender === 'office' && 'Office: '}
          {item.preview}
        </Text>
      </View>
      <View className="items-end gap-1">
        <Text size={12} tone="muted">
          {lastMessageAt && formatAge(lastMessageAt, zone, now)}
        </Text>
        {isUnread && <StatusPill tone="white" label={`${unreadCount} new`} />}
      </View>
    </Card>
  );
}
