import {
  countOf,
  formatNumber,
  historyProblemMessages,
} from '@hallkeep/contract';
import type {HistoryReport} from '@hallkeep/contract';
import {CheckPage} from '../../components/audit/CheckPage';
import {CheckResultCard} from '../../components/audit/CheckResultCard';
import {HistoryProblemSection} from '../../components/audit/HistoryProblemSection';
import {LatestSealSection} from '../../components/audit/LatestSealSection';
import {Card, Notice, ProgressBar, Text} from '../../components/common';
import {useWorkspace} from '../../providers/workspaceContext';
import {useHistoryCheck} from '../../store/queries';

function ProgressCard({verifiedEntries, sealedEntries}: HistoryReport) {
  return (
    <Card>
      <Text weight="semibold">
        Verified {formatNumber(verifiedEntries)} of{' '}
        {formatNumber(sealedEntries)} entries
      </Text>
      <ProgressBar
        label="Entries verified"
        fraction={verifiedEntries / sealedEntries}
      />
    </Card>
  );
}

const describeReport = ({problem, verifiedEntries}: HistoryReport) =>
  problem
    ? historyProblemMessages[problem.kind]
    : `${countOf(verifiedEntries, 'sealed entry', 'sealed entries')} checked. None was changed, removed or inserted.`;

export function VerifyHistoryScreen() {
  const {id, instant} = useWorkspace();
  const check = useHistoryCheck(id);
  return (
    <CheckPage
      title="Verify history"
      check={check}
      progress={check.progress && <ProgressCard {...check.progress} />}>
      {report => (
        <>
          <CheckResultCard
            passed={report.intact}
            title={report.intact ? 'History is intact' : 'History was altered'}
            message={describeReport(report)}
          />
          {!!report.lateSealAt && (
            <Notice
              tone="yellow"
              message={`Some entries were sealed late (${instant(report.lateSealAt)}), and are proven only from then. Unless the server was down, confirm the seal on an older receipt.`}
            />
          )}
          {report.problem ? (
            <HistoryProblemSection problem={report.problem} />
          ) : (
            <LatestSealSection report={report} />
          )}
        </>
      )}
    </CheckPage>
  );
}
