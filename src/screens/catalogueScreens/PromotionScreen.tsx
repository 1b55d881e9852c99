import {routes} from '@hallkeep/contract';
import {PromotionRow} from '../../components/catalogue/PromotionCard';
import {ArchiveButton, Card, Facts, Notice} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function PromotionScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {can, instant} = useWorkspace();
  const canEdit = can('catalogue:full');
  const updatePromotion = useWrite(routes.updatePromotion);
  return (
    <RecordPage
      title="Promotion"
      reading={useRead(routes.getPromotion, route.params)}
      onEdit={
        canEdit && (promotion => stack.navigate('PromotionForm', {promotion}))
      }>
      {promotion => (
        <>
          <PromotionRow item={promotion} />
          <Card>
            <Facts
              of={{
                Starts: instant(promotion.startsAt),
                Ends: instant(promotion.endsAt),
              }}
            />
          </Card>
          <Notice message="Each order gets the one running promotion that saves the customer most." />
          {canEdit && (
            <ArchiveButton
              record={promotion}
              update={updatePromotion}
              effect="It stops applying at once. Orders already placed keep their discount."
            />
          )}
        </>
      )}
    </RecordPage>
  );
}
