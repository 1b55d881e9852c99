import {routes} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, ArchiveButton, DeleteButton} from '../common';

/** The secondary action that the poll's status allows. An open poll has none. */
export function PollActionButton({poll}: {poll: Poll}) {
  const deletePoll = useWrite(routes.deletePoll);
  const unschedulePoll = useWrite(routes.unschedulePoll);
  const updatePoll = useWrite(routes.updatePoll);
  switch (poll.status) {
    case 'draft':
      return (
        <DeleteButton
          label="Delete draft"
          confirm={{
            title: 'Delete this draft?',
            message: 'This cannot be undone.',
          }}
          done="Draft deleted"
          onDelete={() => deletePoll({id: poll.id})}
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
