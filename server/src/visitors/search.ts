import {sql} from 'kysely';
import {parseSearchTerms, removeSeparators} from '@hallkeep/contract';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {always, selectIds} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {
  chooseWordMatcher,
  containsSubstring,
  matchesSearchText,
} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

export const matchesUnitLabel = (search = '') =>
  matchesSearchText(
    removeSeparators(search),
    'units.gateSearchText',
    containsSubstring,
  );

export async function buildVisitorSearch(
  scope: WorkspaceScope,
  search?: string,
): Promise<Condition> {
  const terms = parseSearchTerms(search);
  const matchTerm = chooseWordMatcher([terms.join('')]);
  const conditions = await Promise.all(
    terms.map(async term => {
      const isInMatchingUnit = await buildIdFilter(scope, {
        unitId: selectIds(scope, 'units', matchesUnitLabel(term)),
      });
      return sql`(${matchTerm('visitors.searchText', term)} or ${isInMatchingUnit})`;
    }),
  );
  return sql`${sql.join([always, ...conditions], sql` and `)}`;
}
