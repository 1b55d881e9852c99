import {formatNearDay, routes} from '@hallkeep/contract';
import type {Visitor, VisitorSummary} from '@hallkeep/contract';
import {CodeCard} from '../../components/CodeCard';
import {ActionButton, Card, Facts} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {VisitorRow} from '../../components/visitors/VisitorCard';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useAppSelector} from '../../store/hooks';
import {useRead, useWrite} from '../../store/queries';

export function VisitorScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const {name, can, day, instant, today} = useWorkspace();
  const setStatus = useWrite(routes.setVisitorStatus);
  const reading = useRead(routes.getVisitor, {id});
  const record = reading.data;
  // Offline, the roster has the visitor even if this screen was never opened.
  const summary = useAppSelector(({roster}) =>
    roster.visitors.find(visitor => visitor.id === id),
  );
  const latest: (VisitorSummary & Partial<Visitor>) | undefined =
    summary && summary.version > (record?.version ?? 0) ? summary : record;

  return (
    <RecordPage
      title="Visitor"
      reading={{...reading, data: latest}}
      onEdit={
        can('visitors:work') &&
        record &&
        (() => stack.navigate('VisitorForm', {visitor: record}))
      }>
      {visitor => (
        <>
          <VisitorRow item={visitor} />
          {!visitor.walkIn && (
            <CodeCard
              label="Pass code"
              code={visitor.passCode}
              shareMessage={
                visitor.status === 'expected' &&
                `You are expected at ${name}, ${visitor.unitLabel}, on ${day(visitor.expectedDate)}. Give this code at the gate:`
              }
            />
          )}
          <Card>
            <Facts
              of={{
                Expected: visitor.walkIn
                  ? 'Walk-in'
                  : formatNearDay(visitor.expectedDate, today),
                Registered: visitor.createdAt && instant(visitor.createdAt),
                Decided: visitor.decidedAt && instant(visitor.decidedAt),
                'Decided by': visitor.decidedByName,
                Left: visitor.checkedOutAt && instant(visitor.checkedOutAt),
                'Checked out by': visitor.checkedOutByName,
              }}
            />
          </Card>
          {visitor.status === 'expected' && (
            <ActionButton
              label="Cancel this visit"
              look="danger"
              confirm={{
                title: `Cancel the visit of ${visitor.name}?`,
                message: 'The gate will no longer expect them.',
              }}
              done="Visit cancelled"
              onPress={() => setStatus({id, body: {status: 'cancelled'}})}
            />
          )}
        </>
      )}
    </RecordPage>
  );
}
