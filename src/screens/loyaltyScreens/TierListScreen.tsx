import {routes} from '@hallkeep/contract';
import {TierCard} from '../../components/loyalty/TierCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function TierListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Tiers and points"
      route={routes.listTiers}
      searchHint="Tier name"
      Card={TierCard}
      add={
        can('catalogue:full') && {
          label: 'Add a tier',
          onPress: () => stack.navigate('TierForm'),
        }
      }
      empty={{
        icon: 'crown',
        title: 'No tiers yet',
        message: 'Customers start earning points once there is a tier.',
      }}
    />
  );
}
