import {shiftDay} from '@hallkeep/contract';
import type {VisitorStatus, VisitorSummary} from '@hallkeep/contract';

interface GroupDefinition {
  label: string;
  emptyTitle: string;
  status: VisitorStatus;
  /** Restricts the group to the day this many days after today. */
  dayOffset?: number;
}

// prettier-ignore
const definitions: GroupDefinition[] = [
  {label: 'Expected', emptyTitle: 'Nobody is expected',          status: 'expected', dayOffset: 0},
  {label: 'Inside',   emptyTitle: 'Nobody is inside',            status: 'approved'},
  {label: 'Left',     emptyTitle: 'Nobody has left yet',         status: 'checked_out'},
  {label: 'Rejected', emptyTitle: 'Nobody was rejected',         status: 'rejected'},
  {label: 'Tomorrow', emptyTitle: 'Nobody is expected tomorrow', status: 'expected', dayOffset: 1},
];

/**
 * Splits the roster into the gate's lists. A visitor with a queued decision is
 * counted under the new status, and also stays listed under the confirmed one.
 */
export const groupVisitors = (
  roster: VisitorSummary[],
  queuedStatuses: ReadonlyMap<string, VisitorStatus>,
  today: string,
) =>
  definitions.map(({status, dayOffset, ...titles}) => {
    const day = dayOffset === undefined ? null : shiftDay(today, dayOffset);
    const isCounted = (visitor: VisitorSummary) =>
      (queuedStatuses.get(visitor.id) ?? visitor.status) === status;
    const visitors = roster
      .filter(({expectedDate}) => !day || expectedDate === day)
      .filter(visitor => visitor.status === status || isCounted(visitor));
    return {...titles, visitors, count: visitors.filter(isCounted).length};
  });
