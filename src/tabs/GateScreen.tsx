import {useMemo, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {MAX_ROSTER_SIZE} from '@hallkeep/contract';
import {IconButton, Notice} from '../components/common';
import {
  ListControls,
  Page,
  PagedList,
  noMatches,
  useSearch,
} from '../components/pages';
import {RefusalNotice} from '../components/visitors/RefusalNotice';
import {VisitorCard} from '../components/visitors/VisitorCard';
import {VISITOR_SEARCH_HINT, noVisitors} from '../constants/visitors';
import {useStack} from '../navigator/navigation';
import {useWorkspace} from '../providers/workspaceContext';
import {useAppSelector, useIsOffline} from '../store/hooks';
import {useGateRoster} from '../store/queries/useGateRoster';
import {
  selectOwnDecisions,
  selectQueuedStatuses,
} from '../store/slices/decisionQueueSlice';
import {groupVisitors} from '../utils/visitors/groupVisitors';
import {searchVisitors} from '../utils/visitors/searchVisitors';

const truncationNotice = (
  <Notice
    key="truncation"
    tone="yellow"
    message="There are more visitors than fit on this phone. Find the rest under History."
  />
);

/** Filters and searches the stored roster, so it needs no connection. */
export function GateScreen() {
  const stack = useStack();
  const {today} = useWorkspace();
  const roster = useGateRoster(useIsFocused());
  const queuedStatuses = useAppSelector(selectQueuedStatuses);
  const {refused} = useAppSelector(selectOwnDecisions);
  const {q, ...search} = useSearch();
  const [groupIndex, setGroupIndex] = useState(0);

  const groups = useMemo(
    () => groupVisitors(roster.data ?? [], queuedStatuses, today),
    [roster.data, queuedStatuses, today],
  );
  const group = groups[groupIndex]!;
  const visitors = useMemo(
    () => roster.data && (q ? searchVisitors(roster.data, q) : group.visitors),
    [roster.data, q, group],
  );

  const notices = refused.map(decision => (
    <RefusalNotice key={decision.idempotencyKey} decision={decision} />
  ));
  if (roster.data?.length === MAX_ROSTER_SIZE) {
    notices.push(truncationNotice);
  }
  const action = {
    label: 'Register a visitor',
    disabled: useIsOffline(),
    onPress: () => stack.navigate('VisitorForm'),
  };
  const emptyState = q ? noMatches : {...noVisitors, title: group.emptyTitle};

  return (
    <Page
      title="Visitors today"
      reading={roster}
      actions={
        <IconButton
          icon="history"
          label="History"
          onPress={() => stack.navigate('VisitorList')}
        />
      }>
      <ListControls
        search={{...search, hint: VISITOR_SEARCH_HINT}}
        action={action}
        // A search covers every group, so the chips do not apply to it.
        chipLabels={
          q
            ? undefined
            : groups.map(({label, count}) =>
                count > 0 ? `${label} ${count}` : label,
              )
        }
        chipIndex={groupIndex}
        onPickChip={setGroupIndex}
      />
      <PagedList
        key={q ?? group.label}
        listing={{...roster, data: visitors}}
        Card={VisitorCard}
        initialRowCount={5}
        summary={notices.length > 0 && notices}
        empty={{...emptyState, action}}
      />
    </Page>
  );
}
