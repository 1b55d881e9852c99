import {countOf, dayIn} from '@hallkeep/contract';
import type {Meeting} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, ProgressBar, Text} from '../common';
import {QuorumNotice} from '../polls/QuorumNotice';

export function AttendanceSummaryCard({meeting}: {meeting: Meeting}) {
  const {zone, today} = useWorkspace();
  const {attendeeCount, quorum, startsAt} = meeting;
  return (
    <Card>
      <Text weight="semibold">{countOf(attendeeCount, 'member')} present</Text>
      {quorum !== null && (
        <ProgressBar
          label="Attendance against the quorum"
          fraction={attendeeCount / quorum}
        />
      )}
      <QuorumNotice
        count={attendeeCount}
        quorum={quorum}
        isFinal={dayIn(startsAt, zone) < today}
      />
    </Card>
  );
}
