import type {AlertKind} from '@hallkeep/contract';
import type {IconName} from '../components/common';
import type {Destination} from '../navigator/navigation';

interface AlertTarget {
  icon: IconName;
  /** The screen that a tap opens, given the alert's `entityId`. */
  to(id: string): Destination;
}

const alertTargets: Record<AlertKind, AlertTarget> = {
  activity_cancelled: {icon: 'calendar-remove', to: () => ['ActivityList']},
  activity_changed: {icon: 'calendar-edit', to: id => ['Post', {id}]},
  announcement: {icon: 'bullhorn', to: id => ['Post', {id}]},
  booking_requested: {icon: 'calendar-question', to: id => ['Booking', {id}]},
  booking_updated: {icon: 'calendar-check', to: id => ['Booking', {id}]},
  facility_closed: {icon: 'calendar-remove', to: id => ['Facility', {id}]},
  incident_assigned: {icon: 'account-hard-hat', to: id => ['Incident', {id}]},
  incident_note_added: {icon: 'comment-text', to: id => ['Incident', {id}]},
  incident_reported: {icon: 'alert-circle', to: id => ['Incident', {id}]},
  incident_updated: {icon: 'wrench', to: id => ['Incident', {id}]},
  mail_failing: {icon: 'email-alert', to: () => ['UnsentMailList']},
  mail_held: {icon: 'email-alert', to: () => ['UnsentMailList']},
  member_waiting: {icon: 'account-clock', to: id => ['Membership', {id}]},
  order_placed: {icon: 'cart', to: id => ['Order', {id}]},
  order_updated: {icon: 'cart-check', to: id => ['Order', {id}]},
  poll_closed: {icon: 'poll', to: id => ['Poll', {id}]},
  poll_opened: {icon: 'vote', to: id => ['Poll', {id}]},
  message: {icon: 'forum', to: id => ['Thread', {id}]},
  visitor_arrived: {icon: 'boom-gate-up', to: id => ['Visitor', {id}]},
  visitor_expected: {icon: 'boom-gate', to: id => ['Visitor', {id}]},
  signature_due: {icon: 'draw-pen', to: id => ['SignatureRequest', {id}]},
  document_blocked: {icon: 'file-alert', to: id => ['Document', {id}]},
  document_completed: {icon: 'file-check', to: id => ['Document', {id}]},
  document_declined: {icon: 'file-cancel', to: id => ['Document', {id}]},
};

/** Undefined for a kind that a newer server sends to an older app. */
export const getAlertTarget = (kind: AlertKind): AlertTarget | undefined =>
  alertTargets[kind];
