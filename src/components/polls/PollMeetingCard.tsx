import {routes} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, RowCard} from '../common';

export function PollMeetingCard({poll}: {poll: Poll}) {
  const {id, version, meetingId, meetingTitle} = poll;
  const stack = useStack();
  const {can} = useWorkspace();
  const updatePoll = useWrite(routes.updatePoll);
  if (!meetingId || !meetingTitle) {
    return null;
  }
  return (
    <RowCard
      icon="gavel"
      title={meetingTitle}
      onPress={() => stack.navigate('Meeting', {id: meetingId}, {pop: true})}
      trailing={
        can('polls:full') && (
          <ActionButton
            look="link"
            label="Unlink"
            done="Poll unlinked"
            onPress={() => updatePoll({id, body: {version, meetingId: null}})}
          />
        )
      }
    />
  );
}
