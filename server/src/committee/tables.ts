import type {Generated} from 'kysely';
import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    officeTerms: TenantRecord & {
      personId: string;
      title: string;
      startsOn: string;
      endsOn: string | null;
      signsMinutes: Generated<boolean>;
    };
  }
}
