import type {Generated, GeneratedAlways} from 'kysely';
import type {PointsEntryKind} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    tiers: TenantRecord & {
      name: string;
      minPoints: number;
      pointsPerUnit: number;
      anniversaryPoints: Generated<number>;
    };
    pointsEntries: TenantRecord & {
      personId: string;
      kind: PointsEntryKind;
      balanceDelta: number;
      pointsDelta: GeneratedAlways<number>;
      orderId: string | null;
      voucherIssueId: string | null;
      anniversaryYear: number | null;
      reason: string | null;
      createdBy: string | null;
    };
    pointsAccounts: {
      workspaceId: string;
      personId: string;
      points: Generated<number>;
      balance: Generated<number>;
    };
    anniversaryCheckpoints: {workspaceId: string; processedOn: string};
    vouchers: TenantRecord & {
      code: string;
      valueMinor: number;
      expiresAt: string;
      quantity: number;
      issuedCount: Generated<number>;
      pointsPrice: number | null;
      archived: Generated<boolean>;
    };
    voucherIssues: TenantRecord & {
      voucherId: string;
      personId: string;
      pointsSpent: Generated<number>;
      redeemedAt: Timestamp | null;
      revokedAt: Timestamp | null;
    };
    badges: TenantRecord & {
      name: string;
      iconId: string | null;
      archived: Generated<boolean>;
    };
    badgeAwards: TenantRecord & {badgeId: string; personId: string};
  }
}
