import type {PersonStatus} from '@hallkeep/contract';
import type {Write} from '../platform/scopes';

export const standingAs = ({today}: Write, status: PersonStatus) => ({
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
    .set(standingAs(tx, status))
    .where(eb => eb.and({workspaceId: tx.workspace.id, id}))
    .where('status', '!=', status)
    .execute();
  tx.announce('people', [id]);
}
