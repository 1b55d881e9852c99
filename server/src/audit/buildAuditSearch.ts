import {sql} from 'kysely';
import {parseSerialNumber} from '@hallkeep/contract';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {equals, selectIds} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {matchesSearchText} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

const NUMBERED_TABLES = ['invoices', 'payments', 'orders'] as const;

/** Matches entries by the text of their record, or by its serial number. */
export async function buildAuditSearch(
  scope: WorkspaceScope,
  search = '',
): Promise<Condition> {
  const matchesText = matchesSearchText(search, 'searchText');
  const serialNumber = parseSerialNumber(search);
  if (serialNumber === null) {
    return matchesText;
  }
  const hasNumber = equals('number', sql`${serialNumber}::bigint`);
  const matchesNumber = await buildIdFilter(scope, {
    entityId: sql.join(
      NUMBERED_TABLES.map(table => selectIds(scope, table, hasNumber)),
      sql` union all `,
    ),
  });
  return sql`(${matchesText} or ${matchesNumber})`;
}
