import {sql} from 'kysely';
import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import type {Scope} from '../platform/scopes';
import {renderCheckPage} from './renderCheckPage';

const findCompletedDocument = ({db}: Scope, hash: string) =>
  db
    .selectFrom('documents')
    .innerJoin('workspaces', 'workspaces.id', 'documents.workspaceId')
    .select([
      'workspaces.name as workspaceName',
      sql<string>`completed_at`.as('completedAt'),
      sql<number>`(select count(*) from document_signers s
        where s.workspace_id = documents.workspace_id and s.document_id = documents.id)`.as(
        'signerCount',
      ),
    ])
    .where('completedHash', '=', hash)
    .executeTakeFirst();

export const checkDomain: Domain = {
  handlers: [
    handle(routes.getCheckPage, async scope => renderCheckPage(scope)),

    handle(routes.checkDocumentHash, async (scope, {body}) => ({
      match: (await findCompletedDocument(scope, body.hash)) ?? null,
    })),
  ],
};
