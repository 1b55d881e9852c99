import type {Generated} from 'kysely';
import type {Relation} from '@hallkeep/contract';
import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    units: TenantRecord & {
      label: string;
      areaSqm: number | null;
      archived: Generated<boolean>;
    };
    residencies: TenantRecord & {
      unitId: string;
      personId: string;
      relation: Relation;
      startsOn: string;
    };
  }
}
