import type {Permission} from '@hallkeep/contract';
import type {IconName} from '../components/common';
import type {Destination} from '../navigator/navigation';

interface MenuItem {
  label: string;
  icon: IconName;
  /** `signedIn` rows also show before a workspace is open. */
  access: Permission | 'anyRole' | 'signedIn';
  to: Destination;
}

/** The rows of More, under their headings. */
export const menu: Record<string, MenuItem[]> = {
  Workspace: [
    {
      label: 'Team and roles',
      icon: 'account-key',
      access: 'team:read',
      to: ['Team'],
    },
    {
      label: 'Join code',
      icon: 'key-variant',
      access: 'settings:read',
      to: ['JoinCode'],
    },
    {
      label: 'Workspace settings',
      icon: 'cog',
      access: 'settings:read',
      to: ['WorkspaceSettings'],
    },
    {
      label: 'Switch workspace',
      icon: 'swap-horizontal',
      access: 'anyRole',
      to: ['WorkspacePicker'],
    },
  ],
  Records: [
    {
      label: 'Audit log',
      icon: 'history',
      access: 'audit:read',
      to: ['AuditLog'],
    },
    {
      label: 'Verify history',
      icon: 'shield-check',
      access: 'audit:read',
      to: ['VerifyHistory'],
    },
    {
      label: 'Check the books',
      icon: 'scale-balance',
      access: 'audit:read',
      to: ['CheckBooks'],
    },
    {
      label: 'Unsent mail',
      icon: 'email-alert',
      access: 'oversight:full',
      to: ['UnsentMailList'],
    },
  ],
  Account: [
    {
      label: 'Your name',
      icon: 'account-edit',
      access: 'signedIn',
      to: ['Profile'],
    },
    {
      label: 'Signed-in devices',
      icon: 'cellphone-link',
      access: 'signedIn',
      to: ['SessionList'],
    },
    {
      label: 'Delete my account',
      icon: 'account-remove',
      access: 'signedIn',
      to: ['DeleteAccount'],
    },
  ],
};
