import {formatNumber} from '@hallkeep/contract';
import type {Person, PersonStatus} from '@hallkeep/contract';
import {membershipPills} from '../../constants/memberships';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Avatar, RowCard, archivedStatus} from '../common';
import type {Status} from '../common';

const pills: Record<PersonStatus, Status> = {
  ...membershipPills,
  waiting: {label: 'Waiting', tone: 'yellow'},
};

export const personPill = ({archived, status}: Person): Status =>
  archived ? archivedStatus : pills[status];

export const getTierPill = ({tierName}: Person): Status | undefined =>
  tierName ? {label: tierName, tone: 'purple'} : undefined;

export function PersonCard({item}: {item: Person}) {
  const stack = useStack();
  const hasPoints = useWorkspace().module === 'business';
  return (
    <RowCard
      leading={<Avatar name={item.name} />}
      title={item.name}
      details={[item.unitLabels, item.phone ?? item.email, ...item.badgeNames]}
      figure={hasPoints ? `${formatNumber(item.points)} pts` : undefined}
      status={item.status === 'active' ? getTierPill(item) : personPill(item)}
      onPress={() => stack.navigate('Person', {id: item.id})}
    />
  );
}
