import {inWords, promotionStatuses, routes} from '@hallkeep/contract';
import {PromotionCard} from '../../components/catalogue/PromotionCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const filters = [
  {label: 'All'},
  ...promotionStatuses.map(status => ({
    label: inWords(status),
    query: {status},
  })),
  {label: 'Archived', query: {archived: true}},
];

export function PromotionListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Promotions"
      route={routes.listPromotions}
      searchHint="Promotion name"
      filters={filters}
      Card={PromotionCard}
      add={
        can('catalogue:full') && {
          label: 'Add a promotion',
          onPress: () => stack.navigate('PromotionForm'),
        }
      }
      empty={{
        icon: 'sale',
        title: 'No promotions yet',
        message:
          'Take a percentage or an amount off every order between two dates.',
      }}
    />
  );
}
