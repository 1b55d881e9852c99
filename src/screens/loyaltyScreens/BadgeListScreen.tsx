import {routes} from '@hallkeep/contract';
import {BadgeCard} from '../../components/loyalty/BadgeCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function BadgeListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Badges"
      route={routes.listBadges}
      searchHint="Badge name"
      filters={[
        {label: 'In use'},
        {label: 'Archived', query: {archived: true}},
      ]}
      Card={BadgeCard}
      add={
        can('catalogue:full') && {
          label: 'Add a badge',
          onPress: () => stack.navigate('BadgeForm'),
        }
      }
      empty={{
        icon: 'medal',
        title: 'No badges yet',
        message: 'Recognise regulars and early supporters with a badge.',
      }}
    />
  );
}
