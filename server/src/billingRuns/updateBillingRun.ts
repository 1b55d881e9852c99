import type {BodyOf, routes} from '@hallkeep/contract';
import {isInBillingRun, isOpenInvoice} from '../billing/invoiceConditions';
import type {Write} from '../platform/scopes';
import {billingRuns} from './queries';

/** An invoice keeps its due date if it is settled or was given its own. */
export async function updateBillingRun(
  tx: Write,
  billingRunId: string,
  body: BodyOf<typeof routes.updateBillingRun>,
) {
  const {dueDate} = await billingRuns.get(tx, billingRunId);
  if (body.dueDate && body.dueDate !== dueDate) {
    const updated = await tx.db
      .updateTable('invoices')
      .set({dueDate: body.dueDate})
      .where(eb => eb.and({workspaceId: tx.workspace.id, dueDate}))
      .where(isInBillingRun(tx, billingRunId))
      .where(isOpenInvoice)
      .returning('debtorId')
      .execute();
    tx.announce(
      'invoices',
      updated.map(({debtorId}) => debtorId),
    );
  }
  // The run is locked after its invoices. A stale version rolls their update back.
  return billingRuns.patch(tx, billingRunId, body);
}
