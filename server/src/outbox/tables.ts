import type {Generated, GeneratedAlways} from 'kysely';
import type {MailError, MailStatus} from '@hallkeep/contract';
import type {Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    mails: {
      workspaceId: string;
      id: Generated<string>;
      letter: string;
      sourceId: string;
      recipient: string;
      status: Generated<MailStatus>;
      failureCount: Generated<number>;
      lastError: MailError | null;
      createdAt: GeneratedAlways<string>;
      sentAt: Timestamp | null;
    };
  }
}
