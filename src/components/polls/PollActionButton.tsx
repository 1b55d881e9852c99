import {routes} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWrite} from '../../store/queries';
import {ActionButton, ArchiveButton} from '../common';

/** The secondary action that the poll's status allows. An open poll has none. */
export function PollActionButton({poll}: {poll: Poll}) {
  const stack = useStack();
  const deletePoll = useWrite(routes.deletePoll);
  const unschedulePoll = useWrite(routes.unschedulePoll);
  const updatePoll = useWrite(routes.updatePoll);
  switch (poll.status) {
    case 'draft':
      return (
        <ActionButton
          label="Delete draft"
          look="danger"
          confirm={{
            title: 'Delete this draft?',
            message: 'This cannot be undone.',
          }}
          done="Draft deleted"
          onPress={() => deletePoll({id: poll.id}).then(stack.goBack)}
        />
      );
    case 'scheduled':
      return (
        <ActionButton
          label="Return to draft"
          look="outline"
          done="Returned to draft"
          onPress={() => unschedulePoll({id: poll.id})}
        />
      );
    case 'open':
      return null;
    case 'closed':
      return (
        <ArchiveButton
          record={poll}
          update={updatePoll}
          effect="It moves to the Archived list. Its result and receipts stay available."
        />
      );
  }
}
