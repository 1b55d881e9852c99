import type {Generated, GeneratedAlways} from 'kysely';
import type {
  ItemStatus,
  ItemType,
  PromotionKind,
  StockMovement,
} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    catalogItems: TenantRecord & {
      type: ItemType;
      name: string;
      priceMinor: number;
      stock: number | null;
      lowStockThreshold: Generated<number>;
      lowStock: GeneratedAlways<boolean>;
      status: ItemStatus;
    };
    stockMovements: TenantRecord & {
      itemId: string;
      kind: StockMovement['kind'];
      quantity: number;
      orderId: string | null;
      createdBy: string | null;
    };
    promotions: TenantRecord & {
      name: string;
      kind: PromotionKind;
      value: number;
      startsAt: Timestamp;
      endsAt: Timestamp;
      archived: Generated<boolean>;
    };
  }
}
