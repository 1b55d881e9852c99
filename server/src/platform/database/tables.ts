import type {ColumnType, Generated, GeneratedAlways, Kysely} from 'kysely';

/** An instant: read as an ISO string, written as one or as a Date. */
export type Timestamp = ColumnType<string, string | Date, string | Date>;

/** The columns of `tenant_record`. */
export interface TenantRecord {
  workspaceId: string;
  id: Generated<string>;
  version: GeneratedAlways<number>;
  createdAt: GeneratedAlways<string>;
}

/** Each domain adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  counters: {workspaceId: string; name: string; lastNumber: number};
  idempotentReplies: {
    workspaceId: string;
    userId: string;
    key: string;
    fingerprint: Buffer;
    reply: string | null;
    createdAt: GeneratedAlways<string>;
  };
  rateLimits: {key: string; used: number; resetsAt: Timestamp};
  files: TenantRecord & {
    name: string;
    mediaType: string;
    size: number;
    sha256: string;
    uploadedBy: string | null;
  };
  fileChunks: {
    workspaceId: string;
    fileId: string;
    position: number;
    bytes: Buffer;
  };
}

export type Db = Kysely<Tables>;
