import {sql} from 'kysely';
import {always, isMember} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {inCallersUnit} from '../units/queries';

/** Restricts a member to their own invoices, and their units' since they moved in. */
export function isInvoiceVisible(scope: WorkspaceScope): Condition {
  if (!isMember(scope)) {
    return always;
  }
  const personId = scope.caller?.personId;
  // The `debtor_id` list makes the condition indexable.
  return sql`(
    invoices.debtor_id = any(${personId}::uuid || array(
      select residencies.unit_id from residencies
      where residencies.workspace_id = ${scope.workspace.id}
        and residencies.person_id = ${personId}))
    and (invoices.unit_id is null
      or ${inCallersUnit(scope, 'invoices.unitId', sql.ref('invoices.issuedOn'))}))`;
}
