import type {Badge} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {RowCard} from '../common';
import {BadgeIcon} from './BadgeIcon';

export function BadgeCard({item}: {item: Badge}) {
  const stack = useStack();
  return (
    <RowCard
      leading={<BadgeIcon url={item.iconUrl} />}
      title={item.name}
      onPress={() => stack.navigate('Badge', {id: item.id})}
    />
  );
}
