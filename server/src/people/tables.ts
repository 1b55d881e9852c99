import type {Generated} from 'kysely';
import type {PersonStatus} from '@hallkeep/contract';
import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    people: TenantRecord & {
      name: string;
      email: string | null;
      phone: string | null;
      status: Generated<PersonStatus>;
      archived: Generated<boolean>;
      joinedAt: string;
      leftAt: string | null;
    };
  }
}
