import type {Person, PersonStatus} from '@hallkeep/contract';
import {membershipPills} from '../../constants/memberships';
import {useStack} from '../../navigator/navigation';
import {Avatar, RowCard} from '../common';
import type {Status} from '../common';

const pills: Record<PersonStatus, Status> = {
  ...membershipPills,
  waiting: {label: 'Waiting', tone: 'yellow'},
};

export const personPill = ({archived, status}: Person): Status =>
  archived ? {label: 'Archived', tone: 'muted'} : pills[status];

export function PersonCard({item}: {item: Person}) {
  const stack = useStack();
  return (
    <RowCard
      leading={<Avatar name={item.name} />}
      title={item.name}
      details={[item.unitLabels, item.phone ?? item.email]}
      status={item.status === 'active' ? undefined : personPill(item)}
      onPress={() => stack.navigate('Person', {id: item.id})}
    />
  );
}
