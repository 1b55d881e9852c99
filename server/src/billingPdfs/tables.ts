import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    statementMailings: TenantRecord & {
      debtorId: string;
      startsOn: string | null;
      endsOn: string;
      recipients: string[];
    };
  }
}
