import {sql} from 'kysely';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

// The statuses are literals so that cached plans can use the partial indexes.
export const isOpenInvoice: Condition = sql`invoices.status in ('unpaid', 'partial')`;

export const isNotVoid: Condition = sql`invoices.status <> 'void'`;

export const isOverdue = ({today}: WorkspaceScope): Condition =>
  sql`(${isOpenInvoice} and invoices.due_date < ${today})`;

export const hasFeeType = (feeType: string): Condition =>
  sql`folded(invoices.fee_type) = folded(${feeType})`;

/** A run's invoices share its date, whose index finds them. */
export const isInBillingRun = (
  {workspace}: WorkspaceScope,
  runId: string,
): Condition =>
  sql`(invoices.billing_run_id = ${runId} and invoices.issued_on = (
    select run.issued_on from billing_runs run
    where run.workspace_id = ${workspace.id} and run.id = ${runId}))`;

/** The unpaid part of an invoice that is not void. */
export const outstandingMinor = sql<number>`(invoices.amount_minor - invoices.paid_minor)`;

/**
 * True if an overdue invoice is addressed to the person or unit in
 * `debtorColumn`, which must be table-qualified, such as `people.id`.
 */
export const isInArrears = (
  scope: WorkspaceScope,
  debtorColumn: string,
): Condition =>
  sql`exists (select from invoices
    where invoices.workspace_id = ${scope.workspace.id}
      and invoices.debtor_id = ${sql.ref(debtorColumn)}
      and ${isOverdue(scope)})`;
