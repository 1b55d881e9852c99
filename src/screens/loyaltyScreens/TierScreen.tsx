import {routes} from '@hallkeep/contract';
import {DeleteButton} from '../../components/common';
import {PersonCard} from '../../components/people/PersonCard';
import {TierRow} from '../../components/loyalty/TierCard';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function TierScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const canEdit = useWorkspace().can('catalogue:full');
  const deleteTier = useWrite(routes.deleteTier);
  return (
    <RecordPage
      title="Tier"
      reading={useRead(routes.getTier, {id})}
      sections={
        <ListSection
          title="Customers"
          route={routes.listPeople}
          input={{query: {tierId: id, limit: 5}}}
          Card={PersonCard}
          empty="Nobody is in this tier yet."
          onSeeAll={() => stack.navigate('TierCustomerList', {id})}
        />
      }
      renderEnd={tier =>
        canEdit && (
          <DeleteButton
            label="Delete"
            confirm={{
              title: `Delete ${tier.name}?`,
              message:
                'Its customers keep their points and move to the tier below.',
            }}
            done="Tier deleted"
            onDelete={() => deleteTier({id})}
          />
        )
      }
      onEdit={canEdit && (tier => stack.navigate('TierForm', {tier}))}>
      {tier => <TierRow item={tier} />}
    </RecordPage>
  );
}
