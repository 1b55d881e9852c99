import type {Generated, GeneratedAlways} from 'kysely';
import type {AlertKind} from '@hallkeep/contract';

declare module '../platform/database/tables' {
  interface Tables {
    alerts: {
      workspaceId: string;
      id: Generated<string>;
      userId: string;
      kind: AlertKind;
      entityId: string;
      title: string;
      body: string;
      read: Generated<boolean>;
      at: GeneratedAlways<string>;
    };
  }
}
