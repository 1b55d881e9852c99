import {routes} from '@hallkeep/contract';
import {ListPage} from '../../components/pages';
import {PollVoterCard} from '../../components/polls/PollVoterCard';
import type {ScreenProps} from '../../navigator/navigation';

export function PollVoterListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Roll of voters"
      route={routes.listPollVoters}
      input={route.params}
      searchHint="Name"
      Card={PollVoterCard}
      empty={{
        icon: 'account-off',
        title: 'The roll is empty',
        message: 'Nobody was eligible when voting opened.',
      }}
    />
  );
}
