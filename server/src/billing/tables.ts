import type {Generated, GeneratedAlways} from 'kysely';
import type {PaymentMethod, InvoiceStatus} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    invoices: TenantRecord & {
      number: number;
      sortKey: number;
      unitId: string | null;
      personId: string | null;
      debtorId: GeneratedAlways<string>;
      period: string;
      feeType: string;
      amountMinor: number;
      paidMinor: Generated<number>;
      status: GeneratedAlways<InvoiceStatus>;
      issuedOn: string;
      dueDate: string;
      billingRunId: string | null;
      feeScheduleId: string | null;
      overdueInvoiceId: string | null;
      voidedAt: Timestamp | null;
      voidReason: string | null;
    };
    payments: TenantRecord & {
      number: number;
      invoiceId: string;
      debtorId: string;
      amountMinor: number;
      method: PaymentMethod;
      reference: string | null;
      paidAt: Timestamp;
      paidOn: string;
      reversedPaymentId: string | null;
      reversalReason: string | null;
    };
  }
}
