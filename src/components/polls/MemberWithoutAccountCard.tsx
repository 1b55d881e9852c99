import type {MemberWithoutAccount} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {Avatar, RowCard} from '../common';

export function MemberWithoutAccountCard({item}: {item: MemberWithoutAccount}) {
  const stack = useStack();
  return (
    <RowCard
      leading={<Avatar name={item.name} />}
      title={item.name}
      details={[item.isInvited ? 'Invited, has not signed in' : 'Not invited']}
      onPress={() => stack.navigate('Person', {id: item.id})}
    />
  );
}
