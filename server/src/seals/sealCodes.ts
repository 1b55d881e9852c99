import {sql} from 'kysely';
import {routes} from '@hallkeep/contract';
import type {Db} from '../platform/database/tables';
import type {WorkspaceScope} from '../platform/scopes';

// Must match the index audit_seals_by_code.
const CODE_BYTES = 10;

/** The first 80 bits of `mac`: "3F9A-12BC-77D0-E415-9B60". */
export const formatSealCode = (mac: Buffer) =>
  mac
    .toString('hex', 0, CODE_BYTES)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');

export const findLatestSeal = (db: Db, workspaceId: string) =>
  db
    .selectFrom('auditSeals')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();

export const findSealByCode = (db: Db, code: string) =>
  db
    .selectFrom('auditSeals')
    .innerJoin('workspaces', 'workspaces.id', 'auditSeals.workspaceId')
    .select(['auditSeals.workspaceId', 'name as workspaceName'])
    .select(['number', 'sealedAt'])
    .where(
      sql`substring(mac for ${sql.lit(CODE_BYTES)})`,
      '=',
      Buffer.from(code.replace(/[\s-]/g, ''), 'hex'),
    )
    .executeTakeFirst();

/**
 * The workspace's latest seal, for printing. Null before its first seal. To
 * cover a write of the last two seconds, first await `sealAuditLog`, outside
 * any transaction.
 */
export async function getPrintableSeal(scope: WorkspaceScope) {
  const seal = await findLatestSeal(scope.db, scope.workspace.id);
  if (!seal) {
    return null;
  }
  const code = formatSealCode(seal.mac);
  const pageUrl = scope.services.settings.PUBLIC_URL + routes.getCheckPage.path;
  return {code, checkUrl: `${pageUrl}?seal=${code}`, sealedAt: seal.sealedAt};
}
