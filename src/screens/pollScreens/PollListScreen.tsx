import {routes} from '@hallkeep/contract';
import type {PollStatus} from '@hallkeep/contract';
import {ListPage} from '../../components/pages';
import type {ListFilter} from '../../components/pages';
import {GovernanceLinks} from '../../components/polls/GovernanceLinks';
import {PollCard} from '../../components/polls/PollCard';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const officeFilters: ListFilter<typeof routes.listPolls>[] = [
  {label: 'All'},
  {label: 'Open', query: {status: 'open'}},
  {label: 'Upcoming', query: {status: 'scheduled'}},
  {label: 'Closed', query: {status: 'closed'}},
  {label: 'Drafts', query: {status: 'draft'}},
  {label: 'Archived', query: {archived: true}},
];

const memberFilters = officeFilters.filter(
  ({query}) => query?.status !== 'draft',
);

export function PollListScreen({
  route,
}: ScreenProps<{status: PollStatus} | undefined>) {
  const stack = useStack();
  const {can} = useWorkspace();
  const canCreate = can('polls:full');
  return (
    <ListPage
      title="Polls"
      route={routes.listPolls}
      searchHint="Question"
      filters={can('polls:read') ? officeFilters : memberFilters}
      startOn={route.params}
      summary={!can('polls:read') && <GovernanceLinks />}
      Card={PollCard}
      initialRowCount={6}
      add={
        canCreate && {
          label: 'New poll',
          onPress: () => stack.navigate('PollForm'),
        }
      }
      empty={{
        icon: 'vote',
        title: 'No polls yet',
        message: canCreate
          ? 'Ask a question or hold an election. Each voter can check that their ballot was counted.'
          : 'Your Inbox will tell you when there is something to vote on.',
      }}
    />
  );
}
