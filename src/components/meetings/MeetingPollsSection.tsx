import {MAX_PAGE_SIZE, routes} from '@hallkeep/contract';
import type {Meeting, Poll} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {FormButton, SheetButton} from '../common';
import {RecordSheet} from '../fields';
import {ListSection} from '../pages';
import {PollCard} from '../polls/PollCard';

const describePoll = ({question, meetingTitle}: Poll) => ({
  title: question,
  detail: meetingTitle && `Linked to ${meetingTitle}`,
});

interface Props {
  meetingId: string;
  /** Set if the user may add polls to the meeting. */
  editableMeeting?: Meeting;
}

export function MeetingPollsSection({meetingId, editableMeeting}: Props) {
  const {run} = useTask();
  const updatePoll = useWrite(routes.updatePoll);
  const linkPoll = ({id, version}: Poll) =>
    updatePoll({id, body: {version, meetingId}});
  return (
    <ListSection
      title="Polls"
      route={routes.listPolls}
      input={{query: {meetingId, limit: MAX_PAGE_SIZE}}}
      Card={PollCard}
      empty="No poll is linked to this meeting."
      action={
        editableMeeting && (
          <>
            <SheetButton look="link" label="Link poll">
              {close => (
                <RecordSheet
                  title="Link a poll"
                  route={routes.listPolls}
                  describe={describePoll}
                  onPick={poll => run(() => linkPoll(poll), 'Poll linked')}
                  onClose={close}
                />
              )}
            </SheetButton>
            <FormButton
              look="link"
              label="New poll"
              to={['PollForm', {meeting: editableMeeting}]}
            />
          </>
        )
      }
    />
  );
}
