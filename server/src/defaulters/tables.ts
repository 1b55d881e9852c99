import type {TenantRecord} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    reminders: TenantRecord & {
      invoiceId: string;
      mailingId: string;
      recipients: string[];
    };
    followUps: TenantRecord & {
      invoiceId: string;
      note: string;
      byUserId: string;
    };
  }
}
