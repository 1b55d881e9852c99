import type {Generated} from 'kysely';
import type {RegistrationStatus} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    registrations: TenantRecord & {
      postId: string;
      personId: string;
      status: RegistrationStatus;
      attended: Generated<boolean>;
      registeredAt: Timestamp;
    };
  }
}
