import {countOf} from '@hallkeep/contract';
import type {Meeting} from '@hallkeep/contract';
import {Card, ProgressBar, Text} from '../common';
import {QuorumNotice} from '../polls/QuorumNotice';

export function AttendanceSummaryCard({meeting}: {meeting: Meeting}) {
  const {attendeeCount, quorum} = meeting;
  return (
    <Card>
      <Text weight="semibold">{countOf(attendeeCount, 'member')} present</Text>
      {quorum !== null && (
        <ProgressBar
          label="Attendance against the quorum"
          fraction={attendeeCount / quorum}
        />
      )}
      <QuorumNotice count={attendeeCount} quorum={quorum} />
    </Card>
  );
}
