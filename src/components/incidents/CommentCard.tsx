import {View} from 'react-native';
import type {IncidentComment} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, StatusPill, Text} from '../common';

export function CommentCard({comment}: {comment: IncidentComment}) {
  const {can, instant} = useWorkspace();
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text size={14} weight="bold">
            {comment.byName ?? 'The office'}
          </Text>
          <Text size={12} tone="muted">
            {instant(comment.at)}
          </Text>
        </View>
        {comment.visibleToResident && can('incidents:read') && (
          <StatusPill label="Resident sees this" tone="purple" />
        )}
      </View>
      <Text selectable>{comment.text}</Text>
    </Card>
  );
}
