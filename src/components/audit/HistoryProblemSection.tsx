import {formatNumber, routes} from '@hallkeep/contract';
import type {HistoryProblem} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';
import {Card, Facts, Notice, Section} from '../common';
import {AuditEntryCard} from './AuditEntryCard';

export function HistoryProblemSection({problem}: {problem: HistoryProblem}) {
  const {instant} = useWorkspace();
  const {entryId, sealNumber, intactUntil} = problem;
  const entries = useRead(
    routes.listAudit,
    entryId ? {query: {entryId}} : null,
  );
  const entry = entries.data?.items[0];
  return (
    <Section title="Where it first breaks">
      {entry && <AuditEntryCard item={entry} />}
      <Card>
        <Facts
          of={{
            'Intact up to': intactUntil && instant(intactUntil),
            'Seal number': formatNumber(sealNumber),
          }}
        />
      </Card>
      <Notice
        tone="yellow"
        message="Nothing in the app can cause this. Ask whoever runs your server to compare the log with a backup."
      />
    </Section>
  );
}
