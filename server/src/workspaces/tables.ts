import type {Generated} from 'kysely';
import type {MembershipStatus, Module, Role} from '@hallkeep/contract';
import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    workspaces: Omit<TenantRecord, 'workspaceId'> & {
      createdBy: string;
      name: string;
      module: Module;
      currency: string;
      timeZone: string;
      address: string | null;
      paymentInstructions: string | null;
    };
    memberships: TenantRecord & {
      userId: string;
      role: Role;
      status: MembershipStatus;
      accepted: Generated<boolean>;
      needsApproval: Generated<boolean>;
      personId: string | null;
    };
  }
}
