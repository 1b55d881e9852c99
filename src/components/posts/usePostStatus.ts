import {getRegistrationState} from '@hallkeep/contract';
import type {Post, RegistrationState} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {archivedStatus} from '../common';
import type {Status} from '../common';

const statePills: Partial<Record<RegistrationState, Status>> = {
  open: {label: 'Open', tone: 'blue'},
  full: {label: 'Full', tone: 'yellow'},
  closed: {label: 'Closed', tone: 'muted'},
};

/** Undefined for a post that takes no registrations. */
export function useRegistrationState(post: Post) {
  const {zone, can} = useWorkspace();
  const now = useNow();
  return post.kind === 'event' && can('activities:readOwn')
    ? getRegistrationState(post, now, zone)
    : undefined;
}

export function usePostStatus(post: Post): Status | undefined {
  const state = useRegistrationState(post);
  if (post.archived) {
    return archivedStatus;
  }
  if (post.status === 'draft') {
    return {label: 'Draft', tone: 'yellow'};
  }
  if (post.ownRegistration) {
    const label = post.ownRegistration.attended ? 'Attended' : 'Signed up';
    return {label, tone: 'green'};
  }
  return state && statePills[state];
}
