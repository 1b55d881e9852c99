import {sql} from 'kysely';
import {parseSerialNumber} from '@hallkeep/contract';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {equals, selectIds} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {matchesSearchText} from '../platform/database/search';
import type {Tables} from '../platform/database/tables';
import type {WorkspaceScope} from '../platform/scopes';

/** The tables in which a serial number can be meant, given its prefix. */
function listNumberedTables(search: string): (keyof Tables)[] {
  if (/^inv/i.test(search)) {
    return ['invoices'];
  }
  return /^rct/i.test(search)
    ? ['payments']
    : ['invoices', 'payments', 'orders'];
}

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
      listNumberedTables(search).map(table =>
        selectIds(scope, table, hasNumber),
      ),
      sql` union all `,
    ),
  });
  return sql`(${matchesText} or ${matchesNumber})`;
}
