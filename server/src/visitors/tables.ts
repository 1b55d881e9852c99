import type {Generated} from 'kysely';
import type {VisitorStatus} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    visitors: TenantRecord & {
      unitId: string;
      name: string;
      plate: string | null;
      passCode: string;
      expectedDate: string;
      walkIn: Generated<boolean>;
      status: Generated<VisitorStatus>;
      decidedBy: string | null;
      decidedAt: Timestamp | null;
      checkedOutBy: string | null;
      checkedOutAt: Timestamp | null;
      deviceTime: Timestamp | null;
      receivedAt: Timestamp | null;
    };
  }
}
