import {routes} from '@hallkeep/contract';
import {
  ArchiveButton,
  RowCard,
  SheetButton,
  archivedStatus,
} from '../../components/common';
import {AwardBadgeSheet} from '../../components/loyalty/AwardBadgeSheet';
import {BadgeHolderCard} from '../../components/loyalty/BadgeAwardCard';
import {BadgeIcon} from '../../components/loyalty/BadgeIcon';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function BadgeScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const canEdit = useWorkspace().can('catalogue:full');
  const updateBadge = useWrite(routes.updateBadge);
  return (
    <RecordPage
      title="Badge"
      reading={useRead(routes.getBadge, route.params)}
      sections={
        <ListSection
          title="Holders"
          route={routes.listBadgeAwards}
          input={{id: route.params.id, query: {limit: 5}}}
          Card={BadgeHolderCard}
          empty="Nobody has this badge yet."
          onSeeAll={() => stack.navigate('BadgeHolderList', route.params)}
        />
      }
      renderEnd={badge =>
        canEdit && (
          <ArchiveButton
            record={badge}
            update={updateBadge}
            effect="It is hidden from its holders’ pages until it is restored."
          />
        )
      }
      onEdit={canEdit && (badge => stack.navigate('BadgeForm', {badge}))}>
      {badge => (
        <>
          <RowCard
            leading={<BadgeIcon url={badge.iconUrl} />}
            title={badge.name}
            status={badge.archived ? archivedStatus : undefined}
          />
          {!badge.archived && (
            <SheetButton label="Award to a customer">
              {close => <AwardBadgeSheet badge={badge} onClose={close} />}
            </SheetButton>
          )}
        </>
      )}
    </RecordPage>
  );
}
