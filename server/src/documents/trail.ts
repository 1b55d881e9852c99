import {sql} from 'kysely';
import {trailActions} from '@hallkeep/contract';
import type {PageRequest, TrailAction} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {logEvent} from '../audit/logEvent';
import {always, isMember} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {documents, findSignerUserIds, selectCallerEmail} from './queries';
import type {DocumentRow} from './queries';

interface TrailDetails {
  signerEmail?: string | null;
  reason?: string | null;
}

/** Adds an event to the audit log, and notifies the office and the signers' open apps. */
export async function appendToTrail(
  tx: Write,
  document: DocumentRow,
  action: TrailAction,
  details?: TrailDetails,
) {
  await logEvent(tx, {
    action,
    entity: 'documents',
    entityId: document.id,
    details: {title: document.title, ...details},
  });
  tx.announce('documents', await findSignerUserIds(tx, document.signers));
}

/** A member gets no IP addresses, and no events about other signers. */
export async function listTrail(
  scope: WorkspaceScope,
  documentId: string,
  page: PageRequest,
) {
  await documents.get(scope, documentId);
  const signerEmail = sql<string | null>`after ->> 'signerEmail'`;
  const isVisible = isMember(scope)
    ? sql<boolean>`coalesce(${signerEmail} = ${selectCallerEmail(scope)}, true)`
    : always;
  return readPage(
    scope.db
      .selectFrom('auditEntries')
      .select([
        'at',
        sql<string>`audit_entries.id::text`.as('id'),
        sql<TrailAction>`action`.as('action'),
        userName('auditEntries.actorId').as('actorName'),
        signerEmail.as('signerEmail'),
        sql<string | null>`after ->> 'reason'`.as('reason'),
        sql<string | null>`${isMember(scope) ? sql`null` : sql`ip`}`.as('ip'),
      ])
      .where('workspaceId', '=', scope.workspace.id)
      .where('entityId', '=', documentId)
      .where('action', 'in', trailActions)
      .where(isVisible),
    page,
    {id: 'auditEntries.id'},
  );
}
