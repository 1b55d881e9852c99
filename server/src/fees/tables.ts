import type {Generated} from 'kysely';
import type {FeeCycle} from '@hallkeep/contract';
import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    feeSchedules: TenantRecord & {
      name: string;
      amountMinor: number;
      cycle: FeeCycle;
      appliesToAll: Generated<boolean>;
      autoBill: Generated<boolean>;
      daysToPay: number;
      archived: Generated<boolean>;
    };
    feeAssignments: TenantRecord & {feeScheduleId: string; personId: string};
  }
}
