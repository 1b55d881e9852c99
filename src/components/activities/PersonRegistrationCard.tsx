import type {Registration} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {Status} from '../common';
import {EventDateBadge} from './EventDateBadge';

function getRegistrationPill({status, attended}: Registration): Status {
  if (status === 'cancelled') {
    return {label: 'Cancelled', tone: 'muted'};
  }
  return attended
    ? {label: 'Attended', tone: 'green'}
    : {label: 'Signed up', tone: 'blue'};
}

export function PersonRegistrationCard({item}: {item: Registration}) {
  const stack = useStack();
  const {instant} = useWorkspace();
  return (
    <RowCard
      leading={<EventDateBadge eventAt={item.eventAt} />}
      title={item.postTitle}
      details={[item.eventAt && instant(item.eventAt)]}
      status={getRegistrationPill(item)}
      onPress={() => stack.navigate('Post', {id: item.postId})}
    />
  );
}
