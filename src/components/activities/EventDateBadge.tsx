import {View} from 'react-native';
import {dayIn, formatDayAs} from '@hallkeep/contract';
import {postIcons} from '../../constants/posts';
import {useWorkspace} from '../../providers/workspaceContext';
import {IconDisc, Text} from '../common';

export function EventDateBadge({eventAt}: {eventAt: string | null}) {
  const {zone} = useWorkspace();
  if (eventAt === null) {
    return <IconDisc icon={postIcons.event} />;
  }
  const day = dayIn(eventAt, zone);
  return (
    <View
      aria-hidden
      className="min-w-11 items-center rounded-card bg-lavender-20 px-1 py-1.5">
      <Text size={12} weight="bold" tone="purple">
        {formatDayAs(day, 'EEE')}
      </Text>
      <Text weight="bold">{formatDayAs(day, 'd')}</Text>
    </View>
  );
}
