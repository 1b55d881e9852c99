import {View} from 'react-native';
import {formatAge} from '@hallkeep/contract';
import type {Post} from '@hallkeep/contract';
import {getPostKindLabel, postIcons} from '../../constants/posts';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {Icon, StatusPill, Text} from '../common';
import type {IconName} from '../common';
import {usePostStatus} from './usePostStatus';

function DetailRow({icon, text}: {icon: IconName; text: string}) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} tone="purple" />
      <Text size={14} weight="semibold" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** The text of a post. `isPreview` truncates it for a list. */
export function PostContent({
  post,
  isPreview,
}: {
  post: Post;
  isPreview?: boolean;
}) {
  const {module, zone, instant} = useWorkspace();
  const status = usePostStatus(post);
  const age = formatAge(post.publishedAt ?? post.createdAt, zone, useNow());
  return (
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name={postIcons[post.kind]} size={18} tone="purple" />
        <Text size={12} weight="semibold" tone="muted" className="flex-1">
          {getPostKindLabel(post.kind, module)}
          {/* Beside an event's label, the age would read as its date. */}
          {post.kind !== 'event' && ` · ${age}`}
        </Text>
        {status && <StatusPill {...status} />}
      </View>
      <Text size={isPreview ? 18 : 20} weight="bold">
        {post.title}
      </Text>
      {post.eventAt !== null && (
        <DetailRow icon="clock-outline" text={instant(post.eventAt)} />
      )}
      {post.venue !== null && (
        <DetailRow icon="map-marker-outline" text={post.venue} />
      )}
      {isPreview ? (
        <Text size={14} tone="muted" numberOfLines={3}>
          {post.body.replace(/\s+/g, ' ')}
        </Text>
      ) : (
        <Text selectable>{post.body}</Text>
      )}
    </View>
  );
}
