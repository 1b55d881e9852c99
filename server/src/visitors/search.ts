import {sql} from 'kysely';
import {parseSearchTerms, removeSeparators} from '@hallkeep/contract';
import {
  TRIGRAM_LENGTH,
  always,
  matchesSearchText,
  matchesWordPrefix,
  referencesMatchingRow,
} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

export const matchesUnitLabel = (search = '') =>
  matchesSearchText(
    removeSeparators(search),
    sql`remove_separators(units.search_text)`,
  );

export function matchesVisitor(scope: WorkspaceScope, search?: string) {
  const terms = parseSearchTerms(search);
  // A shorter substring has no trigram, so it would scan the whole history.
  const matchesText =
    terms.join('').length < TRIGRAM_LENGTH
      ? matchesWordPrefix
      : matchesSearchText;
  const conditions = terms.map(
    term => sql`(${matchesText(term, 'visitors.searchText')}
      or ${referencesMatchingRow(scope, 'unitId', 'units', matchesUnitLabel(term))})`,
  );
  return sql<boolean>`${sql.join([always, ...conditions], sql` and `)}`;
}
