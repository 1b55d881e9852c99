import type {AuditEvent} from '../platform/AppError';
import type {Write} from '../platform/scopes';

/** Logs what changed no row, such as a refusal. The trigger logs all the rest. */
export async function logEvent(tx: Write, {details, ...event}: AuditEvent) {
  await tx.db
    .insertInto('auditEntries')
    .values({
      ...event,
      workspaceId: tx.workspace.id,
      after: details && JSON.stringify(details),
    })
    .execute();
  tx.announce('audit');
}
