import type {ColumnType, Generated} from 'kysely';
import type {DocumentStatus, SignatureField} from '@hallkeep/contract';
import type {TenantRecord, Timestamp} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    documents: TenantRecord & {
      title: string;
      status: Generated<DocumentStatus>;
      fileId: string;
      fileHash: string;
      pageAspectRatios: number[];
      fields: ColumnType<SignatureField[], string | undefined, string>;
      sentBy: string | null;
      sentAt: Timestamp | null;
      hashMismatch: Generated<boolean>;
      cancelReason: string | null;
      completedFileId: string | null;
      completedHash: string | null;
      completedAt: Timestamp | null;
    };
    documentSigners: TenantRecord & {
      documentId: string;
      signerIdx: number;
      signingOrder: number;
      email: string;
      name: string | null;
      viewedAt: Timestamp | null;
      remindedAt: Timestamp | null;
      declinedAt: Timestamp | null;
      signedAt: Timestamp | null;
      signedName: string | null;
      signedIp: string | null;
      signatureFileId: string | null;
    };
    signingLinks: {
      tokenHash: Buffer;
      workspaceId: string;
      documentId: string;
      signerId: string | null;
      expiresAt: Timestamp;
    };
    sealKeys: {encryptedKeyPair: Buffer};
  }
}
