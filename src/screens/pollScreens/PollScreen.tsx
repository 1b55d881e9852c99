import {routes} from '@hallkeep/contract';
import type {PollStatus} from '@hallkeep/contract';
import {Notice} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {BallotSection} from '../../components/polls/BallotSection';
import {PollActionButton} from '../../components/polls/PollActionButton';
import {PollMeetingCard} from '../../components/polls/PollMeetingCard';
import {PollRulesSection} from '../../components/polls/PollRulesSection';
import {canVote, hasOpened} from '../../components/polls/pollStatus';
import {PollSummaryCard} from '../../components/polls/PollSummaryCard';
import {ReceiptCard} from '../../components/polls/ReceiptCard';
import {ResultCheckSection} from '../../components/polls/ResultCheckSection';
import {ResultsSection} from '../../components/polls/ResultsSection';
import {RollPreviewSection} from '../../components/polls/RollPreviewSection';
import {SchedulePollButton} from '../../components/polls/SchedulePollButton';
import {TurnoutSection} from '../../components/polls/TurnoutSection';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

type Params = {
  id: string;
  /** Lets the roll preview be requested before the poll has loaded. */
  status?: PollStatus;
};

export function PollScreen({route}: ScreenProps<Params>) {
  const {id} = route.params;
  const stack = useStack();
  const {can} = useWorkspace();
  const reading = useRead(routes.getPoll, {id});
  const status = reading.data?.status ?? route.params.status;
  const hasRollPreview = status && !hasOpened({status}) && can('polls:read');
  const rollPreview = useRead(
    routes.getRollPreview,
    hasRollPreview ? {id} : null,
  ).data;
  const editableDraft =
    can('polls:full') && reading.data?.status === 'draft' && reading.data;
  return (
    <RecordPage
      title="Poll"
      reading={reading}
      sections={
        hasRollPreview && (
          <RollPreviewSection
            pollId={id}
            preview={rollPreview}
            paidUpOnly={reading.data?.paidUpOnly}
          />
        )
      }
      renderEnd={poll => can('polls:full') && <PollActionButton poll={poll} />}
      onEdit={editableDraft && (poll => stack.navigate('PollForm', {poll}))}
      footer={
        editableDraft && (
          <SchedulePollButton poll={editableDraft} preview={rollPreview} />
        )
      }>
      {poll => (
        <>
          <PollSummaryCard poll={poll} />
          {canVote(poll) && <BallotSection key={poll.id} poll={poll} />}
          {poll.status === 'open' && !poll.isOnRoll && (
            <Notice message="You are not on the roll, which was fixed when voting opened." />
          )}
          {poll.ownBallot && (
            <ReceiptCard poll={poll} ballot={poll.ownBallot} />
          )}
          {poll.status === 'closed' && <ResultsSection poll={poll} />}
          {hasOpened(poll) && <TurnoutSection poll={poll} />}
          {!!poll.resultHash && (
            <ResultCheckSection poll={poll} resultHash={poll.resultHash} />
          )}
          <PollRulesSection poll={poll} />
          <PollMeetingCard poll={poll} />
        </>
      )}
    </RecordPage>
  );
}
