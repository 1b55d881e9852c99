import type {ColumnType, Generated, JSONColumnType} from 'kysely';
import type {
  OptionCount,
  PollOption,
  PollStatus,
  Role,
} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

interface PollKey {
  workspaceId: string;
  pollId: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    polls: TenantRecord & {
      question: string;
      description: string | null;
      options: JSONColumnType<PollOption[]>;
      opensAt: Timestamp;
      closesAt: Timestamp;
      anonymous: boolean;
      eligibleRoles: Role[];
      seats: Generated<number>;
      quorumPercent: number | null;
      paidUpOnly: Generated<boolean>;
      meetingId: string | null;
      status: Generated<PollStatus>;
      archived: Generated<boolean>;
      eligible: Generated<number>;
      resultHash: string | null;
    };
    pollVoters: PollKey & {
      voterId: string;
      personId: string | null;
      name: string;
    };
    ballots: PollKey & {
      id: Generated<string>;
      voterId: string;
      personId: string | null;
      optionIds: string[] | null;
      castAt: Timestamp;
      receipt: string;
    };
    pollTallies: PollKey & {
      voted: Generated<number>;
      encryptedCounts: Buffer | null;
      counts: ColumnType<OptionCount[] | null, never, string>;
      abstained: number | null;
      receipts: string[] | null;
    };
    pollSecrets: PollKey & {encryptedSecret: Buffer};
  }
}
