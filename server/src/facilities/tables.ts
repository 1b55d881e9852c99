import type {Generated} from 'kysely';
import type {BookingStatus} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    facilities: TenantRecord & {
      name: string;
      slotMinutes: number;
      capacity: number;
      openFrom: string;
      openTo: string;
      archived: Generated<boolean>;
    };
    facilityClosures: TenantRecord & {
      facilityId: string;
      start: Timestamp;
      end: Timestamp;
      reason: string;
    };
    bookings: TenantRecord & {
      facilityId: string;
      personId: string;
      unitId: string | null;
      start: Timestamp;
      end: Timestamp;
      status: BookingStatus;
    };
  }
}
