import {sql} from 'kysely';
import type {DocumentSigner, QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {always, equals, hasRowIn, isMember} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

export const outForSigning = sql<boolean>`status in ('pending', 'signed')`;

const documentPath = sql`'/workspaces/' || documents.workspace_id || '/documents/' || documents.id`;

export const selectCallerEmail = ({caller}: WorkspaceScope) =>
  sql<string>`(select email from users where id = ${caller?.userId})`;

const formatIsoInstant = (column: string) =>
  sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function selectSigners(scope: WorkspaceScope) {
  const email = isMember(scope)
    ? sql`case when s.email = ${selectCallerEmail(scope)} then s.email end`
    : sql`s.email`;
  return sql<DocumentSigner[]>`(
    select coalesce(json_agg(json_build_object(
      'id', s.id,
      'email', ${email},
      'name', s.name,
      'displayName', coalesce(s.signed_name, s.name, ${email}, 'Another signer'),
      'order', s.signing_order,
      'viewedAt', ${formatIsoInstant('s.viewedAt')},
      'remindedAt', ${formatIsoInstant('s.remindedAt')},
      'signedAt', ${formatIsoInstant('s.signedAt')},
      'declinedAt', ${formatIsoInstant('s.declinedAt')},
      'signatureImageUrl', case
        when s.signature_file_id is not null and ${sql.lit(!isMember(scope))}
        then ${documentPath} || '/signers/' || s.id || '/signature.png' end
    ) order by s.signer_idx), '[]')
    from document_signers s
    where s.workspace_id = documents.workspace_id and s.document_id = documents.id)`;
}

/** A member reads only the sent documents that list their account's address. */
const isReadableByCaller = (scope: WorkspaceScope) =>
  isMember(scope)
    ? sql<boolean>`sent_at is not null and documents.id in (
        select document_id from document_signers
        where workspace_id = ${scope.workspace.id} and email = ${selectCallerEmail(scope)})`
    : always;

const selectSummaries = (scope: WorkspaceScope) =>
  scope.db
    .selectFrom('documents')
    .select([
      'id',
      'workspaceId',
      'version',
      'createdAt',
      'title',
      'status',
      'fileHash',
      'completedHash',
      'hashMismatch',
      'fields',
      'sentAt',
      'completedAt',
      'cancelReason',
      sql<string>`${documentPath} || '/original.pdf'`.as('fileUrl'),
      selectSigners(scope).as('signers'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(isReadableByCaller(scope));

export const documents = recordsIn('documents', 'document', scope =>
  selectSummaries(scope).select([
    'fileId',
    'completedFileId',
    'pageAspectRatios',
    'sentBy',
    userName('documents.sentBy').as('senderName'),
    sql<
      string | null
    >`(select email from users where id = sent_by and deleted_at is null)`.as(
      'senderEmail',
    ),
    sql<string>`(select f.name from files f
      where f.workspace_id = documents.workspace_id and f.id = documents.file_id)`.as(
      'fileName',
    ),
    hasRowIn(sql`minutes_documents m
      where m.workspace_id = documents.workspace_id and m.document_id = documents.id`).as(
      'isMinutes',
    ),
  ]),
);
export type DocumentRow = Awaited<ReturnType<typeof documents.get>>;

export const listDocuments = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listDocuments>,
) =>
  readPage(
    selectSummaries(scope)
      .where(equals('status', query.status))
      .where(equals(outForSigning, query.outForSigning))
      .where(matches(query.q, 'title')),
    query,
    {createdAt: 'createdAt', id: 'id'},
    'desc',
  );

/** Ignores roles: read the signer's document first. */
export const documentSigners = recordsIn('documentSigners', 'signer', scope =>
  scope.db
    .selectFrom('documentSigners')
    .selectAll()
    .where('workspaceId', '=', scope.workspace.id),
);

/** The accounts that have these signers' addresses. */
export async function findSignerUserIds(
  {db}: WorkspaceScope,
  signers: DocumentSigner[],
) {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`email = any(${signers.map(({email}) => email)})`)
    .execute();
  return users.map(({id}) => id);
}
