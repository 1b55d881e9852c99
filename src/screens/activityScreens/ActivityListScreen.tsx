import {routes} from '@hallkeep/contract';
import {ActivityCard} from '../../components/activities/ActivityCard';
import {ListPage} from '../../components/pages';
import type {ListFilter} from '../../components/pages';
import {postIcons, postLabels} from '../../constants/posts';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const officeFilters: ListFilter<typeof routes.listPosts>[] = [
  {label: 'Upcoming', query: {when: 'upcoming'}},
  {label: 'Past', query: {when: 'past'}},
  {label: 'Archived', query: {kind: 'event', archived: true}},
];

const memberFilters: ListFilter<typeof routes.listPosts>[] = [
  {label: 'Upcoming', query: {when: 'upcoming'}},
  {label: 'My sign-ups', query: {when: 'upcoming', registered: true}},
  {label: 'Past', query: {when: 'past'}},
];

export function ActivityListScreen() {
  const stack = useStack();
  const {module, can} = useWorkspace();
  const labels = postLabels[module];
  const canCreate = can('posts:work');
  return (
    <ListPage
      title={labels.events}
      route={routes.listPosts}
      searchHint="Title or venue"
      filters={canCreate ? officeFilters : memberFilters}
      Card={ActivityCard}
      initialRowCount={5}
      add={
        canCreate && {
          label: `Add an ${labels.event.toLowerCase()}`,
          onPress: () => stack.navigate('PostForm', {kind: 'event'}),
        }
      }
      empty={{
        icon: postIcons.event,
        title: 'Nothing coming up',
        message: canCreate
          ? 'Give it a date and a venue, and it appears on the wall.'
          : 'New activities appear here as soon as they are published.',
      }}
    />
  );
}
