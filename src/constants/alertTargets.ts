import type {AlertKind} from '@hallkeep/contract';
import type {IconName} from '../components/common';
import type {Destination} from '../navigator/navigation';

interface AlertTarget {
  icon: IconName;
  /** The screen that a tap opens, given the alert's `entityId`. */
  to(id: string): Destination;
}

const alertTargets: Record<AlertKind, AlertTarget> = {
  mail_held: {icon: 'email-alert', to: () => ['WorkspaceSettings']},
  member_waiting: {icon: 'account-clock', to: id => ['Membership', {id}]},
};

/** Undefined for a kind that a newer server sends to an older app. */
export const getAlertTarget = (kind: AlertKind): AlertTarget | undefined =>
  alertTargets[kind];
