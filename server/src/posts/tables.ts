import type {Generated} from 'kysely';
import type {MailAudience, PostKind, PostStatus} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    posts: TenantRecord & {
      kind: PostKind;
      title: string;
      body: string;
      eventAt: Timestamp | null;
      venue: string | null;
      capacity: number | null;
      regDeadline: Timestamp | null;
      imageId: string | null;
      status: Generated<PostStatus>;
      publishedAt: Timestamp | null;
      archived: Generated<boolean>;
      mailAudience: Generated<MailAudience>;
      mailUnitIds: Generated<string[]>;
    };
  }
}
