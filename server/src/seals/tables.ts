import type {JSONColumnType} from 'kysely';

export interface Seal {
  workspaceId: string;
  number: number;
  lastEntryId: number;
  allocatedId: number;
  totalEntries: number;
  sealedAt: string;
  mac: Buffer;
  entryHashes: Buffer;
}

declare module '../platform/database/tables' {
  interface Tables {
    auditSeals: Seal;
    auditSealCursor: {
      sealedId: number;
      allocatedId: number;
      writerFloors: JSONColumnType<Record<string, number>>;
    };
  }
}
