import {millisecondsInDay} from 'date-fns/constants';
import {sql} from 'kysely';
import {SESSION_IDLE_MS} from '../accounts/sessions';
import type {Tables} from '../platform/database/tables';
import type {Scope} from '../platform/scopes';

const BATCH_SIZE = 5000;

/** A row is deleted `retentionMs` after the time in its `column`. */
type RetentionRule = {
  [Table in keyof Tables]: {
    table: Table;
    column: keyof Tables[Table];
    retentionMs: number;
  };
}[keyof Tables];

const retentionRules: RetentionRule[] = [
  {table: 'oneTimeCodes', column: 'expiresAt', retentionMs: 0},
  {table: 'rateLimits', column: 'resetsAt', retentionMs: 0},
  {table: 'sessions', column: 'refreshedAt', retentionMs: SESSION_IDLE_MS},
  // If the reply to a refresh is lost, its token stays valid for a second idle period.
  {
    table: 'sessionTokens',
    column: 'accessExpiresAt',
    retentionMs: 2 * SESSION_IDLE_MS,
  },
  {
    table: 'idempotentReplies',
    column: 'createdAt',
    retentionMs: 30 * millisecondsInDay,
  },
];

async function deleteBatch({db, now}: Scope, rule: RetentionRule) {
  const table = sql.table(rule.table);
  const cutoff = new Date(now.getTime() - rule.retentionMs);
  const {numAffectedRows} = await sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${sql.ref(rule.column)} < ${cutoff}
      limit ${sql.lit(BATCH_SIZE)} for update skip locked))`.execute(db);
  return Number(numAffectedRows);
}

export async function deleteExpiredRows(scope: Scope) {
  for (const rule of retentionRules) {
    let deletedCount: number;
    do {
      deletedCount = await deleteBatch(scope, rule);
    } while (deletedCount === BATCH_SIZE);
  }
}
