import type {Permission} from '../access';

/** Each kind of alert, and what its reader must still be allowed to see. */
export const alertPermissions = {
  activity_cancelled: 'activities:readOwn',
  activity_changed: 'activities:readOwn',
  announcement: 'posts:readOwn',
  booking_requested: 'bookings:read',
  booking_updated: 'bookings:readOwn',
  facility_closed: 'facilities:readOwn',
  incident_assigned: 'incidents:read',
  incident_note_added: 'incidents:read',
  incident_reported: 'incidents:read',
  incident_updated: 'incidents:readOwn',
  mail_failing: 'oversight:full',
  mail_held: 'oversight:full',
  member_waiting: 'people:work',
  message: 'messages:readOwn',
  order_placed: 'orders:read',
  order_updated: 'orders:readOwn',
  poll_closed: 'polls:readOwn',
  poll_opened: 'polls:readOwn',
  visitor_arrived: 'visitors:readOwn',
  visitor_expected: 'visitors:read',
  signature_due: 'anyRole',
  document_blocked: 'documents:read',
  document_completed: 'documents:read',
  document_declined: 'documents:read',
} as const satisfies Record<string, Permission | 'anyRole'>;

export type AlertKind = keyof typeof alertPermissions;
