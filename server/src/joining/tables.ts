import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    joinCodes: TenantRecord & {code: string};
  }
}
