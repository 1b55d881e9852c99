import type {BillingRunDetail} from '@hallkeep/contract';
import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    billingRuns: TenantRecord &
      Omit<BillingRunDetail, keyof TenantRecord> & {issuedOn: string};
  }
}
