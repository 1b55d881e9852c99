import type {ReactNode} from 'react';
import {dayIn, routes} from '@hallkeep/contract';
import type {BadgeAward} from '@hallkeep/contract';
import {useOpen} from '../../navigator/navigation';
import type {Destination} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {Avatar, RowCard} from '../common';
import {BadgeIcon} from './BadgeIcon';
import {RevokeButton} from './RevokeButton';

interface Props {
  award: BadgeAward;
  leading: ReactNode;
  title: string;
  to: Destination;
}

function BadgeAwardCard({award, to, ...row}: Props) {
  const open = useOpen();
  const {day, zone} = useWorkspace();
  const revokeAward = useWrite(routes.revokeBadgeAward);
  return (
    <RowCard
      {...row}
      details={[`Awarded ${day(dayIn(award.awardedAt, zone))}`]}
      onPress={() => open(to)}
      trailing={
        <RevokeButton
          name={award.badgeName}
          personName={award.personName}
          message="You can award it again later."
          onRevoke={() => revokeAward({id: award.id})}
        />
      }
    />
  );
}

export function CustomerBadgeCard({item}: {item: BadgeAward}) {
  return (
    <BadgeAwardCard
      award={item}
      leading={<BadgeIcon url={item.iconUrl} />}
      title={item.badgeName}
      to={['Badge', {id: item.badgeId}]}
    />
  );
}

export function BadgeHolderCard({item}: {item: BadgeAward}) {
  return (
    <BadgeAwardCard
      award={item}
      leading={<Avatar name={item.personName} />}
      title={item.personName}
      to={['Person', {id: item.personId}]}
    />
  );
}
