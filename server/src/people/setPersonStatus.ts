import type {PersonStatus} from '@hallkeep/contract';
import {cancelFutureRegistrations} from '../activities/cancelFutureRegistrations';
import type {Write} from '../platform/scopes';

export const buildStatusColumns = ({today}: Write, status: PersonStatus) => ({
  status,
  leftAt: status === 'left' ? today : null,
});

export async function setPersonStatus(
  tx: Write,
  id: string,
  status: PersonStatus,
) {
  await tx.db
    .updateTable('people')
    .set(buildStatusColumns(tx, status))
    .where(eb => eb.and({workspaceId: tx.workspace.id, id}))
    .where('status', '!=', status)
    .execute();
  if (status !== 'active') {
    await cancelFutureRegistrations(tx, [id]);
  }
  tx.announce('people', [id]);
}
