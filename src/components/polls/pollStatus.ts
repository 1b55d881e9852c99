import type {Poll, PollStatus} from '@hallkeep/contract';
import type {Status} from '../common';

const statusPills: Record<PollStatus, Status> = {
  draft: {label: 'Draft', tone: 'muted'},
  scheduled: {label: 'Upcoming', tone: 'blue'},
  open: {label: 'Open', tone: 'green'},
  closed: {label: 'Closed', tone: 'purple'},
};

export function getPollPill({status, isOnRoll, hasVoted}: Poll): Status {
  if (status !== 'open' || !isOnRoll) {
    return statusPills[status];
  }
  return hasVoted
    ? {label: 'Voted', tone: 'green'}
    : {label: 'Vote now', tone: 'yellow'};
}

export const hasOpened = ({status}: Pick<Poll, 'status'>) =>
  status === 'open' || status === 'closed';

export const canVote = ({status, isOnRoll, hasVoted}: Poll) =>
  status === 'open' && isOnRoll && !hasVoted;
