import type {Generated} from 'kysely';
import type {MessageSender} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    threads: {
      workspaceId: string;
      personId: string;
      lastMessageAt: Timestamp;
      lastSender: MessageSender;
      preview: string;
      officeUnreadCount: Generated<number>;
      personUnreadCount: Generated<number>;
    };
    messages: TenantRecord & {
      personId: string;
      sender: MessageSender;
      authorId: string;
      text: string;
    };
  }
}
