import {sql} from 'kysely';
import type {Expression} from 'kysely';
import type {Scope} from '../scopes';
import {buildIdFilter} from './buildIdFilter';
import {always} from './filters';
import type {Column, Condition} from './filters';
import {matchesSearchText} from './search';

/** Matches a row by its own `searchText`, or by the records that it references. */
export async function buildLinkedSearch(
  scope: Scope,
  search: string | undefined,
  searchText: Column,
  selectIdsByColumn: (search: string) => Record<string, Expression<unknown>>,
): Promise<Condition> {
  if (!search) {
    return always;
  }
  const matchesReference = await buildIdFilter(
    scope,
    selectIdsByColumn(search),
  );
  return sql`(${matchesSearchText(search, searchText)} or ${matchesReference})`;
}
