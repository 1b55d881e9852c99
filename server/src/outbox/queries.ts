import {sql} from 'kysely';
import {unsentMailStatuses} from '@hallkeep/contract';
import type {QueryOf, routes} from '@hallkeep/contract';
import {equalsEnum} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {matchesSearchText} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

// Literals, so that a cached plan uses the partial index.
export const isUnsent = sql<boolean>`status in (${sql.join(
  unsentMailStatuses.map(status => sql.lit(status)),
)})`;

export const selectMails = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('mails')
    .selectAll()
    .select(sql<string>`regexp_replace(letter, '^mail_', '')`.as('kind'))
    .where('workspaceId', '=', workspace.id);

export const listUnsentMails = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listUnsentMails>,
) =>
  readPage(
    selectMails(scope)
      .where(isUnsent)
      .where(equalsEnum('status', query.status))
      // An address is lower-case ASCII, so it needs no folding.
      .where(matchesSearchText(query.q, 'recipient')),
    query,
    {id: 'id'},
    'desc',
  );
