import {useWorkspace} from '../../providers/workspaceContext';
import {useGateRoster} from '../../store/queries/useGateRoster';

/** Keeps a guard's roster current on every screen, since the signal can drop at any time. */
export function RosterSubscription() {
  useGateRoster(useWorkspace().role === 'guard');
  return null;
}
