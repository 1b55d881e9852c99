import {routes} from '@hallkeep/contract';
import type {QueryOf} from '@hallkeep/contract';
import {MeetingCard} from '../../components/meetings/MeetingCard';
import {ListPage} from '../../components/pages';
import type {ListFilter} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const memberFilters: ListFilter<typeof routes.listMeetings>[] = [
  {label: 'All'},
  {label: 'Upcoming', query: {upcoming: true}},
];

const officeFilters = [
  ...memberFilters,
  {label: 'Needs minutes', query: {awaitingMinutes: true}},
  {label: 'Archived', query: {archived: true}},
];

export function MeetingListScreen({
  route,
}: ScreenProps<QueryOf<typeof routes.listMeetings> | undefined>) {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Meetings"
      route={routes.listMeetings}
      searchHint="Title or venue"
      filters={can('polls:read') ? officeFilters : memberFilters}
      startOn={route.params}
      Card={MeetingCard}
      add={
        can('polls:full') && {
          label: 'New meeting',
          onPress: () => stack.navigate('MeetingForm'),
        }
      }
      empty={{
        icon: 'gavel',
        title: 'No meetings yet',
        message:
          'Each meeting keeps its agenda, attendance, votes and signed minutes together.',
      }}
    />
  );
}
