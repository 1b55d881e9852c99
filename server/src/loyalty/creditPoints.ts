import {sql} from 'kysely';
import {countOf} from '@hallkeep/contract';
import type {PointsEntryKind} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';

export interface PointsCredit {
  personId: string;
  kind: PointsEntryKind;
  /** Negative for a debit. */
  amount: number;
  orderId?: string;
  voucherIssueId?: string;
  anniversaryYear?: number;
  reason?: string;
}

/**
 * Appends `credits` to the ledger and updates the accounts, in one statement.
 * It skips zero amounts, and repeats of an order's entry, a year's anniversary
 * or a person's opening points. Returns the inserted entries.
 */
export async function creditPoints(tx: Write, credits: PointsCredit[]) {
  const {rows} = await sql<{id: string; personId: string}>`
    with entries as (
      insert into points_entries (workspace_id, created_by,
        person_id, kind, balance_delta, order_id, voucher_issue_id, anniversary_year, reason)
      select ${tx.workspace.id}, ${tx.actor.userId}, credits.*
      from json_to_recordset(${JSON.stringify(credits)}) as credits (
        "personId" uuid, kind text, amount bigint, "orderId" uuid,
        "voucherIssueId" uuid, "anniversaryYear" integer, reason text)
      where amount <> 0
      on conflict do nothing
      returning workspace_id, id, person_id, points_delta, balance_delta
    ), accounts as (
      insert into points_accounts as account (workspace_id, person_id, points, balance)
      select workspace_id, person_id, sum(points_delta), sum(balance_delta)
      from entries group by workspace_id, person_id order by person_id
      on conflict (workspace_id, person_id) do update set
        points = account.points + excluded.points,
        balance = account.balance + excluded.balance
    )
    select id, person_id from entries`.execute(tx.db);
  if (rows.length > 0) {
    tx.announce(
      'loyalty',
      rows.map(({personId}) => personId),
    );
  }
  return rows;
}

/** Locks a person's account until commit, creating it if needed. */
export const lockPointsAccount = (tx: Write, personId: string) =>
  tx.db
    .insertInto('pointsAccounts')
    .values({workspaceId: tx.workspace.id, personId})
    .onConflict(conflict =>
      conflict
        .columns(['workspaceId', 'personId'])
        .doUpdateSet(eb => ({balance: eb.ref('pointsAccounts.balance')})),
    )
    .returning(['points', 'balance'])
    .executeTakeFirstOrThrow();

/** Locks the account, and refuses with an error on `field` unless its balance covers `amount`. */
export async function assertSufficientBalance(
  tx: Write,
  personId: string,
  amount: number,
  field?: string,
) {
  const {balance} = await lockPointsAccount(tx, personId);
  if (balance < amount) {
    throw refused(
      `This takes ${countOf(amount, 'point')}, and the balance is ${countOf(balance, 'point')}.`,
      field,
    );
  }
}
