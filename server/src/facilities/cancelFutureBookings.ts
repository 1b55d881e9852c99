import type {Write} from '../platform/scopes';

/** Frees the capacity that a person holds in bookings that have not started. */
export async function cancelFutureBookings(tx: Write, personId: string) {
  const {numUpdatedRows} = await tx.db
    .updateTable('bookings')
    .set({status: 'cancelled'})
    .where(eb => eb.and({workspaceId: tx.workspace.id, personId}))
    .where('status', '!=', 'cancelled')
    .where('start', '>', tx.now.toISOString())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) {
    tx.announce('bookings');
    tx.announce('facilities');
  }
}
