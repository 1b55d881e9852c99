import {sql} from 'kysely';
import {refused} from '../platform/AppError';
import {equals} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {assertInvoiceOpen} from './assertInvoiceOpen';
import {invoices} from './invoiceQueries';

/**
 * Voids the unpaid invoices that match `condition`, subtracts them from their
 * billing runs' totals, and returns their count.
 */
export async function voidUnpaidInvoices(
  tx: Write,
  condition: Condition,
  reason: string,
) {
  const workspaceId = tx.workspace.id;
  const {rows} = await sql<{debtorId: string}>`
    with voided as (
      update invoices set voided_at = ${tx.now}, void_reason = ${reason}
      where workspace_id = ${workspaceId} and status = 'unpaid' and ${condition}
      returning debtor_id, billing_run_id, amount_minor
    ), updated_runs as (
      update billing_runs set total_minor = total_minor - voided_minor
      from (
        select billing_run_id, sum(amount_minor) as voided_minor
        from voided group by billing_run_id
      ) totals
      where workspace_id = ${workspaceId} and id = billing_run_id
    )
    select debtor_id from voided`.execute(tx.db);
  tx.announce(
    'invoices',
    rows.map(({debtorId}) => debtorId),
  );
  return rows.length;
}

export async function voidInvoice(tx: Write, id: string, reason: string) {
  const invoice = await invoices.lock(tx, id);
  if (invoice.paidMinor > 0) {
    throw refused('Reverse its payments before voiding this invoice.');
  }
  assertInvoiceOpen(invoice);
  await voidUnpaidInvoices(tx, equals('id', id), reason);
  return invoices.get(tx, id);
}
