import {generateReadableCode} from '../platform/readableCode';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {lockWorkspace} from '../workspaces/lockWorkspace';

const JOIN_CODE_LENGTH = 10;

export async function getJoinCode({db, workspace}: WorkspaceScope) {
  const row = await db
    .selectFrom('joinCodes')
    .select('code')
    .where('workspaceId', '=', workspace.id)
    .executeTakeFirst();
  return row ?? {code: null};
}

export async function deleteJoinCode(tx: Write) {
  await lockWorkspace(tx);
  await tx.db
    .deleteFrom('joinCodes')
    .where('workspaceId', '=', tx.workspace.id)
    .execute();
}

export async function replaceJoinCode(tx: Write) {
  await deleteJoinCode(tx);
  const code = generateReadableCode(JOIN_CODE_LENGTH);
  await tx.db
    .insertInto('joinCodes')
    .values({workspaceId: tx.workspace.id, code})
    .execute();
  return {code};
}
