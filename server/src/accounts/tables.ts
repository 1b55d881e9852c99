import type {Generated} from 'kysely';
import type {Timestamp} from '../platform/database/tables';

export type CodePurpose = 'sign_in' | 'delete_account';

declare module '../platform/database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string;
      displayName: string | null;
      pushToken: string | null;
      pushSessionId: string | null;
      deletedAt: Timestamp | null;
    };
    oneTimeCodes: {
      email: string;
      purpose: CodePurpose;
      codeHash: Buffer;
      wrongTries: number;
      expiresAt: Timestamp;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      deviceId: string | null;
      deviceName: string | null;
      ip: string | null;
      createdAt: Timestamp;
      refreshedAt: Timestamp;
    };
    sessionTokens: {
      sessionId: string;
      generation: number;
      accessHash: Buffer;
      refreshHash: Buffer;
      accessExpiresAt: Timestamp;
    };
  }
}
