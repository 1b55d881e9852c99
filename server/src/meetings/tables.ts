import type {Generated, JSONColumnType} from 'kysely';
import type {MeetingKind} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

type TextItems = JSONColumnType<{text: string}[], string | undefined>;

declare module '../platform/database/tables' {
  interface Tables {
    meetings: TenantRecord & {
      title: string;
      kind: MeetingKind;
      startsAt: Timestamp;
      venue: string | null;
      quorum: number | null;
      agenda: TextItems;
      notes: string | null;
      resolutions: TextItems;
      minutesPublished: Generated<boolean>;
      archived: Generated<boolean>;
    };
    meetingAttendees: TenantRecord & {meetingId: string; personId: string};
    minutesDocuments: TenantRecord & {meetingId: string; documentId: string};
  }
}
