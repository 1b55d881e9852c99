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

/** The rows of More. */
export const menu: MenuItem[] = [
  {
    label: 'Your name',
    icon: 'account-edit',
    access: 'signedIn',
    to: ['Profile'],
  },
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
  {label: 'Audit log', icon: 'history', access: 'audit:read', to: ['AuditLog']},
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
];
