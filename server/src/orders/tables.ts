import type {ColumnType, Generated} from 'kysely';
import type {
  OrderLine,
  OrderStatus,
  OrderTotals,
  PaymentMethod,
} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    orders: TenantRecord &
      OrderTotals & {
        number: number;
        personId: string | null;
        status: OrderStatus;
        /** Written as JSON text. */
        lines: ColumnType<OrderLine[], string, never>;
        note: string | null;
        voucherIssueId: string | null;
        paymentMethod: PaymentMethod | null;
        pointsEarned: Generated<number>;
        completedAt: Timestamp | null;
        completedOn: string | null;
        cancelledAt: Timestamp | null;
        refundedOn: string | null;
        refundReason: string | null;
      };
  }
}
