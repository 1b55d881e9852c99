import {sql} from 'kysely';
import {parseSearchTerms, removeSeparators} from '@hallkeep/contract';
import {always, matches, matchesWordPrefix} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

const TRIGRAM_LENGTH = 3;

// Must equal the arguments of the `visitors_search` index.
const searchColumns = sql`'', name, remove_separators(name), remove_separators(plate), pass_code`;

export const matchesUnitLabel = (search = '') =>
  matches(removeSeparators(search), sql`remove_separators(label)`);

export function matchesVisitor({workspace}: WorkspaceScope, search?: string) {
  const terms = parseSearchTerms(search);
  // A shorter substring has no trigram, so it would scan the whole history.
  const matchesText =
    terms.join('').length < TRIGRAM_LENGTH ? matchesWordPrefix : matches;
  const conditions = terms.map(
    term => sql`(${matchesText(term, searchColumns)}
      or unit_id = any(array(select id from units
        where workspace_id = ${workspace.id} and ${matchesUnitLabel(term)})))`,
  );
  return sql<boolean>`${sql.join([always, ...conditions], sql` and `)}`;
}
