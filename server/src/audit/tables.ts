import type {ColumnType, GeneratedAlways} from 'kysely';
import type {AuditValues} from '@hallkeep/contract';

type Values = ColumnType<AuditValues | null, string | undefined, never>;

declare module '../platform/database/tables' {
  interface Tables {
    auditEntries: {
      workspaceId: string;
      id: GeneratedAlways<number>;
      actorId: GeneratedAlways<string | null>;
      action: string;
      entity: string;
      entityId: string | null;
      before: Values;
      after: Values;
      at: GeneratedAlways<string>;
      deviceId: GeneratedAlways<string | null>;
      ip: GeneratedAlways<string | null>;
    };
  }
}
