import type {Post} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import {usePostStatus} from '../posts/usePostStatus';
import {CapacityMeter} from './CapacityMeter';
import {EventDateBadge} from './EventDateBadge';
import {SignUpButton} from './SignUpButton';

export function ActivityCard({item}: {item: Post}) {
  const stack = useStack();
  const {can, role, instant} = useWorkspace();
  return (
    <RowCard
      leading={<EventDateBadge eventAt={item.eventAt} />}
      title={item.title}
      details={[
        item.eventAt ? instant(item.eventAt) : 'No date yet',
        item.venue,
      ]}
      status={usePostStatus(item)}
      onPress={() => stack.navigate('Post', {id: item.id})}>
      {can('activities:readOwn') && <CapacityMeter activity={item} />}
      {role === 'member' && <SignUpButton activity={item} />}
    </RowCard>
  );
}
