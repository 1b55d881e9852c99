import {formatNumber} from '@hallkeep/contract';
import type {HistoryReport} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {CodeCard} from '../CodeCard';
import {Card, Facts, Section, Text} from '../common';

export function LatestSealSection({report}: {report: HistoryReport}) {
  const {name, instant} = useWorkspace();
  const {head, headSealedAt, unsealedEntries} = report;
  if (!head || !headSealedAt) {
    return null;
  }
  return (
    <Section title="Latest seal">
      <CodeCard
        size={16}
        label={instant(headSealedAt)}
        code={head}
        shareMessage={`The seal of the history of ${name}:`}
      />
      <Card>
        <Text size={14} tone="muted">
          Keep a copy outside Hallkeep, in your minutes for example. If history
          is ever cut short, the check page named on receipts will no longer
          confirm this seal.
        </Text>
        <Facts
          of={{
            'Not yet sealed':
              unsealedEntries > 0 && formatNumber(unsealedEntries),
          }}
        />
      </Card>
    </Section>
  );
}
