import {Readable} from 'node:stream';
import {sql} from 'kysely';
import {recordsIn} from '../database/records';
import {attachment} from '../http/rawReply';
import type {RawReply} from '../http/rawReply';
import type {WorkspaceScope, Write} from '../scopes';
import {sha256} from '../secrets';

const CHUNK_BYTES = 512 * 1024;

export interface NewFile {
  name: string;
  mediaType: string;
  bytes: Buffer;
}

/** Knows nothing of roles: check the record that a file belongs to first. */
export const files = recordsIn('files', 'file', ({db, workspace}) =>
  db.selectFrom('files').selectAll().where('workspaceId', '=', workspace.id),
);

export async function saveFile(tx: Write, {bytes, name, mediaType}: NewFile) {
  const file = await files.insert(tx, {
    name,
    mediaType,
    size: bytes.length,
    sha256: sha256(bytes).toString('hex'),
    uploadedBy: tx.actor.userId,
  });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await tx.db
      .insertInto('fileChunks')
      .values({
        workspaceId: tx.workspace.id,
        fileId: file.id,
        position: start / CHUNK_BYTES,
        bytes: bytes.subarray(start, start + CHUNK_BYTES),
      })
      .execute();
  }
  return file;
}

// A query for each chunk, so that a slow reader holds no connection.
export async function* readFileChunks(
  {db, workspace}: WorkspaceScope,
  fileId: string,
) {
  for (let position = 0; ; position++) {
    const chunk = await db
      .selectFrom('fileChunks')
      .select('bytes')
      .where(eb => eb.and({workspaceId: workspace.id, fileId, position}))
      .executeTakeFirst();
    if (!chunk) {
      return;
    }
    yield chunk.bytes;
  }
}

/** Fills one buffer, since collecting and joining the chunks would hold the file several times. */
export async function readFileBytes(scope: WorkspaceScope, fileId: string) {
  const {size} = await scope.db
    .selectFrom('fileChunks')
    .select(sql<number>`coalesce(sum(length(bytes)), 0)`.as('size'))
    .where(eb => eb.and({workspaceId: scope.workspace.id, fileId}))
    .executeTakeFirstOrThrow();
  const bytes = Buffer.alloc(size);
  let offset = 0;
  for await (const chunk of readFileChunks(scope, fileId)) {
    offset += chunk.copy(bytes, offset);
  }
  return bytes;
}

export async function fileReply(
  scope: WorkspaceScope,
  fileId: string,
): Promise<RawReply> {
  const {name, mediaType, size} = await files.get(scope, fileId);
  return attachment(name, Readable.from(readFileChunks(scope, fileId)), {
    'content-type': mediaType,
    'content-length': String(size),
  });
}
