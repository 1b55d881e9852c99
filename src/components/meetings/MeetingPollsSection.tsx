import {MAX_PAGE_SIZE, routes} from '@hallkeep/contract';
import type {Meeting, Poll} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useIsOffline} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {Button, SheetButton} from '../common';
import {RecordSheet} from '../fields';
import {ListSection} from '../pages';
import {PollCard} from '../polls/PollCard';

const describePoll = ({question, meetingTitle}: Poll) => ({
  title: question,
  detail: meetingTitle && `Linked to ${meetingTitle}`,
});

interface Props {
  meeting: Meeting;
  canEdit: boolean;
}

export function MeetingPollsSection({meeting, canEdit}: Props) {
  const stack = useStack();
  const isOffline = useIsOffline();
  const {run} = useTask();
  const updatePoll = useWrite(routes.updatePoll);
  const linkPoll = ({id, version}: Poll) =>
    updatePoll({id, body: {version, meetingId: meeting.id}});
  return (
    <ListSection
      title="Polls"
      route={routes.listPolls}
      input={{query: {meetingId: meeting.id, limit: MAX_PAGE_SIZE}}}
      Card={PollCard}
      empty="No poll is linked to this meeting."
      action={
        canEdit && (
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
            <Button
              look="link"
              label="New poll"
              disabled={isOffline}
              onPress={() => stack.navigate('PollForm', {meeting})}
            />
          </>
        )
      }
    />
  );
}
