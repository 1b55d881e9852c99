import type {VisitorStatus} from '@hallkeep/contract';
import type {EmptyStateProps, Status} from '../components/common';
import type {DecisionStatus} from '../store/slices/decisionQueueSlice';

export const visitorPills: Record<VisitorStatus, Status> = {
  expected: {label: 'Expected', tone: 'blue'},
  approved: {label: 'Inside', tone: 'green'},
  checked_out: {label: 'Left', tone: 'muted'},
  rejected: {label: 'Rejected', tone: 'red'},
  cancelled: {label: 'Cancelled', tone: 'muted'},
};

export const decisionNouns: Record<DecisionStatus, string> = {
  approved: 'Approval',
  rejected: 'Rejection',
  checked_out: 'Check-out',
};

export const VISITOR_SEARCH_HINT = 'Name, unit, plate, code';

export const noVisitors: EmptyStateProps = {
  icon: 'boom-gate',
  title: 'No visitors yet',
  message: 'Visitors registered by residents or the office appear here.',
};
