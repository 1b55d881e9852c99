import {inWords} from '@hallkeep/contract';
import type {Membership} from '@hallkeep/contract';
import {membershipPills} from '../../constants/memberships';
import {useStack} from '../../navigator/navigation';
import {Avatar, RowCard} from '../common';

export const holderOf = ({displayName, personName, email}: Membership) =>
  displayName ?? personName ?? email;

export function MembershipCard({item}: {item: Membership}) {
  const stack = useStack();
  const name = holderOf(item);
  const role = inWords(item.role);
  const isActive = item.status === 'active';
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={name}
      details={[!isActive && role, name !== item.email && item.email]}
      status={
        isActive ? {label: role, tone: 'purple'} : membershipPills[item.status]
      }
      onPress={() => stack.navigate('Membership', {id: item.id})}
    />
  );
}
