import type {Permission} from '../access';

/** Each kind of alert, and what its reader must still be allowed to see. */
export const alertPermissions = {
  mail_held: 'settings:read',
  member_waiting: 'people:work',
} as const satisfies Record<string, Permission | 'anyRole'>;

export type AlertKind = keyof typeof alertPermissions;
